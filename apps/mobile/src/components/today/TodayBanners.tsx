import { getAqiCategory, isUnhealthyAqi } from '@catkin/core/air';
import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { router } from 'expo-router';

import { getAqiTone } from '../../constants/tones';
import { AQI_LABELS } from '../../format/labels';
import { listMissingParts } from '../../format/snapshot-text';
import { capitalize, joinWords } from '../../format/text';
import { useConditionsRequest, useIsLocationDenied } from '../../hooks/use-conditions';
import { ConditionsBanner } from '../conditions/ConditionsBanner';
import { StormSurgeBanner } from '../premium/StormSurgeBanner';
import { Banner } from '../ui/feedback/Banner';

interface BannerProps {
  snapshot: ConditionsSnapshot;
}

/** What the user should know before reading the grade, most urgent first. */
export function TodayBanners({ snapshot }: BannerProps) {
  return (
    <>
      {!snapshot.stale && <UnhealthyAirBanner snapshot={snapshot} />}
      <ConditionsBanner snapshot={snapshot} />
      {!snapshot.stale && <MissingDataBanner snapshot={snapshot} />}
      <LocationDeniedBanner snapshot={snapshot} />
      <StormSurgeBanner snapshot={snapshot} />
    </>
  );
}

function UnhealthyAirBanner({ snapshot }: BannerProps) {
  const aqi = snapshot.aqi.overall;
  if (!isUnhealthyAqi(aqi)) return null;
  return (
    <Banner
      icon="warning-outline"
      tone={getAqiTone(aqi)}
      title={`AQI ${aqi} · ${AQI_LABELS[getAqiCategory(aqi)]}`}
      text="Whatever the grade, keep windows shut and time outside short."
      testID="unhealthy-air-banner"
    />
  );
}

function MissingDataBanner({ snapshot }: BannerProps) {
  const { isPending, retry } = useConditionsRequest();
  const missingParts = listMissingParts(snapshot);
  if (missingParts.length === 0) return null;

  const isUncovered = missingParts.every((kind) => snapshot.sources[kind].status === 'not_covered');
  const subject = `${capitalize(joinWords(missingParts))} data`;
  return (
    <Banner
      icon="information-circle-outline"
      text={
        isUncovered
          ? `${subject} doesn't cover ${snapshot.location.label}, so there's no grade here.`
          : `${subject} is unavailable right now, so there's no grade.`
      }
      action={
        isUncovered ? undefined : { label: isPending ? 'Retrying…' : 'Retry', onPress: retry }
      }
      testID="missing-data-banner"
    />
  );
}

function LocationDeniedBanner({ snapshot }: BannerProps) {
  if (!useIsLocationDenied()) return null;
  return (
    <Banner
      icon="location-outline"
      text={`Location access is off, so this is still ${snapshot.location.label}.`}
      action={{ label: 'Change', onPress: () => router.push('/location') }}
      testID="location-denied-banner"
    />
  );
}
