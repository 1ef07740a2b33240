import type { Insights } from '@catkin/core/insights';

import { formatCount } from '../../format/text';
import { LockedPreview } from '../premium/LockedPreview';
import { Banner } from '../ui/feedback/Banner';
import { EXAMPLE_HEALTH_COMPARISON, EXAMPLE_INSIGHTS } from './examples';
import { HealthComparisonCard } from './health/HealthComparisonCard';
import { LimitCard } from './LimitCard';
import { PatternsCard } from './PatternsCard';
import { ProgressCard } from './ProgressCard';

/** A free user's real progress, above examples of what Premium shows. */
export function LockedInsights({ insights }: { insights: Insights }) {
  return (
    <>
      {insights.hasEnoughData ? (
        <Banner
          icon="checkmark-circle-outline"
          tone="accent"
          title="You have enough check-ins"
          text={`Premium looks for your limit and patterns in your ${formatCount(insights.sample.dayCount, 'check-in')}.`}
          testID="insights-progress"
        />
      ) : (
        <ProgressCard insights={insights} />
      )}
      <LockedPreview benefit="Learn how much pollen is too much for you." testID="insights-locked">
        <LimitCard insights={EXAMPLE_INSIGHTS} />
      </LockedPreview>
      <LockedPreview
        benefit="Find out which pollens go with your rough days."
        testID="patterns-locked"
      >
        <PatternsCard insights={EXAMPLE_INSIGHTS} />
      </LockedPreview>
      <LockedPreview
        benefit="See your sleep and heart rate against your usual levels."
        testID="health-locked"
      >
        <HealthComparisonCard comparison={EXAMPLE_HEALTH_COMPARISON} />
      </LockedPreview>
    </>
  );
}
