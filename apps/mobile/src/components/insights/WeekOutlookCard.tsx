import type { ConditionsSnapshot } from '@catkin/core/conditions';
import { buildWeekOutlook } from '@catkin/core/insights';

import { describeMissingLimit } from '../../format/insights/outlook-text';
import { useInsights } from '../../hooks/insights/use-insights';
import { useIsPremium } from '../../hooks/use-premium';
import { useToday } from '../../hooks/use-time';
import { LockedPreview } from '../premium/LockedPreview';
import { Banner } from '../ui/feedback/Banner';
import { buildExampleOutlook, EXAMPLE_LIMIT } from './examples';
import { OutlookCard } from './outlook/OutlookCard';

/** The bars need no journal, so they show at once and the limit follows. */
function PremiumOutlook({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const today = useToday();
  const { status, data: insights, retry } = useInsights();
  return (
    <OutlookCard
      days={buildWeekOutlook(snapshot.forecast, snapshot.allergens, today)}
      limitUpi={insights?.limit?.upi ?? null}
      isStale={snapshot.stale}
      testID="week-outlook"
    >
      {insights?.limit === null && (
        <Banner icon="hourglass-outline" text={describeMissingLimit(insights)} />
      )}
      {status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          text="Couldn't read your check-ins, so your limit isn't shown."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
    </OutlookCard>
  );
}

function LockedOutlook() {
  const today = useToday();
  return (
    <LockedPreview
      benefit="See the next 7 days against your own pollen limit."
      testID="week-outlook-locked"
    >
      <OutlookCard days={buildExampleOutlook(today)} limitUpi={EXAMPLE_LIMIT.upi} isStale={false} />
    </LockedPreview>
  );
}

export function WeekOutlookCard({ snapshot }: { snapshot: ConditionsSnapshot }) {
  return useIsPremium() ? <PremiumOutlook snapshot={snapshot} /> : <LockedOutlook />;
}
