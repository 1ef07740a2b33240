import { useHealthComparison } from '../../../hooks/insights/use-health';
import { Banner } from '../../ui/feedback/Banner';
import { SkeletonCard } from '../../ui/feedback/SkeletonCard';
import { HealthComparisonCard } from './HealthComparisonCard';
import { HealthConnectCard } from './HealthConnectCard';
import { HealthProblemBanner } from './HealthProblemBanner';

/** A subscriber's body comparison, or the prompt to connect. */
export function HealthCard() {
  const { comparison, query, isConnected, isReading, problem, connectSource, refreshDays } =
    useHealthComparison();

  if (comparison) {
    return (
      <HealthComparisonCard comparison={comparison} testID="health-comparison">
        {problem === 'failed' && <HealthProblemBanner problem={problem} onRetry={refreshDays} />}
      </HealthComparisonCard>
    );
  }
  if (isConnected && query.status === 'failed') {
    return (
      <Banner
        icon="alert-circle-outline"
        text="Couldn't read the health data stored on this phone."
        action={{ label: 'Retry', onPress: query.retry }}
      />
    );
  }
  if (isConnected && query.status === 'loading') return <SkeletonCard />;
  return <HealthConnectCard problem={problem} isBusy={isReading} onConnect={connectSource} />;
}
