import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { formatAge } from '../../format/dates';
import { describeRequestFailure } from '../../format/request-text';
import { useConditionsRequest, useIsOnline } from '../../hooks/use-conditions';
import { useNowMs } from '../../hooks/use-time';
import { Banner } from '../ui/feedback/Banner';

/** Says when the conditions on screen may not be current: offline, a failed refresh, or stale. */
export function ConditionsBanner({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const isOnline = useIsOnline();
  const nowMs = useNowMs();
  const { error, isPending, retry } = useConditionsRequest();
  if (isOnline && !error && !snapshot.stale) return null;

  const cause = error ? describeRequestFailure(error, isOnline) : !isOnline && "You're offline.";
  const effect = snapshot.stale
    ? 'This reading is out of date. Check-ins still save.'
    : `Showing the reading from ${formatAge(snapshot.fetchedAt, nowMs)}.`;
  return (
    <Banner
      icon={isOnline ? 'time-outline' : 'cloud-offline-outline'}
      text={cause ? `${cause} ${effect}` : effect}
      action={{ label: isPending ? 'Retrying…' : 'Retry', onPress: retry }}
      testID="conditions-banner"
    />
  );
}
