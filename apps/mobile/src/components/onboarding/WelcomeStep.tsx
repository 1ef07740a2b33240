import { StyleSheet } from 'react-native';

import { WELLNESS_NOTICE } from '../../format/labels';
import { useIsCompact } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';
import { Card } from '../ui/Card';
import { Button } from '../ui/controls/Button';
import { ListGroup } from '../ui/lists/ListGroup';
import { ListRow } from '../ui/lists/ListRow';
import { OnboardingStep, type StepProps } from './OnboardingStep';

export function WelcomeStep({ onNext, ...step }: StepProps) {
  const markSize = useIsCompact() ? 112 : 208;
  return (
    <OnboardingStep
      {...step}
      title="Welcome to Catkin"
      text="Know what kind of day it is before you step outside."
      illustration={
        <Card tone="accent" style={styles.illustration}>
          <BrandMark size={markSize} />
        </Card>
      }
      footer={<Button label="I understand" onPress={onNext} testID="onboarding-next" />}
    >
      <AppText variant="secondary">
        {WELLNESS_NOTICE} Talk to a doctor about symptoms that worry you.
      </AppText>
      <ListGroup>
        <ListRow
          icon="sunny-outline"
          title="One grade, A+ to F"
          hint="From your pollens, air and weather"
        />
        <ListRow
          icon="happy-outline"
          title="One tap a day"
          hint="Log how you feel and learn your limit"
        />
        <ListRow
          icon="lock-closed-outline"
          title="No account"
          hint="Your check-ins stay on this phone"
        />
      </ListGroup>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, maxHeight: 260, alignItems: 'center', justifyContent: 'center' },
});
