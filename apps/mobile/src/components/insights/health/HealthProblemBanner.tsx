import { describeHealthProblem, type HealthProblem } from '../../../format/insights/health-text';
import { useApp } from '../../../hooks/use-app';
import { openHealthSettings } from '../../../services/health/health-connection';
import { Banner } from '../../ui/feedback/Banner';

const SETTINGS_ACTION_LABELS: Partial<Record<HealthProblem, string>> = {
  empty: 'Open',
  installRequired: 'Install',
};

interface HealthProblemBannerProps {
  problem: HealthProblem;
  /** Offered after a failed read. Omit it where another control already retries. */
  onRetry?: () => void;
}

export function HealthProblemBanner({ problem, onRetry }: HealthProblemBannerProps) {
  const app = useApp();
  const settingsLabel = SETTINGS_ACTION_LABELS[problem];
  const action = settingsLabel
    ? { label: settingsLabel, onPress: () => void openHealthSettings(app) }
    : onRetry && { label: 'Retry', onPress: onRetry };
  return (
    <Banner
      icon="alert-circle-outline"
      tone="moderate"
      text={describeHealthProblem(problem, app.health.name)}
      action={action}
      testID="health-problem"
    />
  );
}
