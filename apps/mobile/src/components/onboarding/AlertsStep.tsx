import { useApp } from '../../hooks/use-app';
import { useSetting } from '../../hooks/use-settings';
import { finishOnboarding } from '../../services/settings/finish-onboarding';
import { AlertSwitches } from '../alerts/AlertSwitches';
import { Button } from '../ui/controls/Button';
import { OnboardingStep, type StepProps } from './OnboardingStep';

export function AlertsStep({ progress, onBack }: StepProps) {
  const app = useApp();
  const hasAlerts = Object.values(useSetting('alerts')).includes(true);
  return (
    <OnboardingStep
      progress={progress}
      onBack={onBack}
      title="Want a heads-up?"
      text="Each alert comes once a day at most, and never at night."
      footer={
        <>
          <Button
            label={hasAlerts ? 'Turn on alerts' : 'Continue'}
            onPress={() => void finishOnboarding(app, { enablesAlerts: hasAlerts })}
            testID="onboarding-next"
          />
          <Button
            label="Not now"
            variant="plain"
            onPress={() => void finishOnboarding(app, { enablesAlerts: false })}
          />
        </>
      }
    >
      <AlertSwitches />
    </OnboardingStep>
  );
}
