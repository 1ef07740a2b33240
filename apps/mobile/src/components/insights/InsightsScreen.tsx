import type { Insights } from '@catkin/core/insights';
import { router } from 'expo-router';

import { describeSample } from '../../format/insights/insights-text';
import { POLLEN_CREDIT, WELLNESS_NOTICE } from '../../format/labels';
import { useInsights } from '../../hooks/insights/use-insights';
import { useIsPremium } from '../../hooks/use-premium';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/controls/TextButton';
import { EmptyState } from '../ui/feedback/EmptyState';
import { SkeletonCard } from '../ui/feedback/SkeletonCard';
import { Screen } from '../ui/screen/Screen';
import { TabHeader } from '../ui/screen/TabHeader';
import { HealthCard } from './health/HealthCard';
import { LimitCard } from './LimitCard';
import { LockedInsights } from './LockedInsights';
import { PatternsCard } from './PatternsCard';
import { ProgressCard } from './ProgressCard';

function PremiumInsights({ insights }: { insights: Insights }) {
  return (
    <>
      {insights.hasEnoughData ? (
        <LimitCard insights={insights} testID="personal-limit">
          <TextButton
            label="Your week"
            hasChevron
            onPress={() => router.navigate('/forecast')}
            testID="open-week-outlook"
          />
        </LimitCard>
      ) : (
        <ProgressCard insights={insights} />
      )}
      <PatternsCard insights={insights} testID="patterns" />
      <HealthCard />
    </>
  );
}

export function InsightsScreen() {
  const isPremium = useIsPremium();
  const { status, data: insights, retry } = useInsights();
  return (
    <Screen testID="insights-screen">
      <TabHeader title="Insights" subtitle={describeSample(insights?.sample.dayCount)} />
      {status === 'loading' && (
        <>
          <SkeletonCard rowCount={4} />
          <SkeletonCard />
          <SkeletonCard />
        </>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't read your check-ins"
          text="This phone's storage couldn't be read. Nothing has been deleted."
          action={{ label: 'Retry', onPress: retry }}
          testID="insights-error"
        />
      )}
      {insights && (
        <>
          {isPremium ? (
            <PremiumInsights insights={insights} />
          ) : (
            <LockedInsights insights={insights} />
          )}
          <AppText variant="caption" isCentered>
            {`${WELLNESS_NOTICE}\n${POLLEN_CREDIT}`}
          </AppText>
        </>
      )}
    </Screen>
  );
}
