import type { Feeling } from '@catkin/core/journal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { FEELING_TONES } from '../../constants/tones';
import { formatLongDate } from '../../format/dates';
import { FEELING_LABELS } from '../../format/labels';
import { goBack } from '../../hooks/navigation';
import { useCheckInConfirmation } from '../../hooks/voice/use-check-in-confirmation';
import { FeelingButtons } from '../check-in/FeelingButtons';
import { FeelingIcon } from '../check-in/FeelingIcon';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Button } from '../ui/controls/Button';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/screen/Screen';
import { StackHeader } from '../ui/screen/StackHeader';

const ICON_SIZE = 88;

function describeEffect(feeling: Feeling | null, storedFeeling: Feeling | null): string {
  if (!storedFeeling) return 'Nothing is saved until you confirm.';
  const stored = `You already checked in as ${FEELING_LABELS[storedFeeling]} today.`;
  return feeling && feeling !== storedFeeling ? `${stored} Saving replaces it.` : stored;
}

export function ConfirmCheckInScreen({ initialFeeling }: { initialFeeling: Feeling | null }) {
  const [feeling, setFeeling] = useState(initialFeeling);
  const { today, storedFeeling, isSaving, confirmCheckIn } = useCheckInConfirmation();

  const footer = (
    <>
      <Button
        label="Save check-in"
        isDisabled={!feeling}
        isBusy={isSaving}
        onPress={() => feeling && confirmCheckIn(feeling)}
        testID="confirm-check-in-save"
      />
      <Button label="Not now" variant="plain" onPress={goBack} testID="confirm-check-in-cancel" />
    </>
  );

  return (
    <Screen footer={footer} testID="confirm-check-in">
      <StackHeader title="Check in" subtitle={formatLongDate(today)} />
      <Card tone={feeling ? FEELING_TONES[feeling] : 'accent'} style={styles.hero}>
        {feeling ? (
          <FeelingIcon feeling={feeling} size={ICON_SIZE} />
        ) : (
          <Icon name="help-circle-outline" size={ICON_SIZE} color="accent" />
        )}
        <Column gap="xs">
          <AppText variant="heading" role="heading" isCentered>
            {feeling ? `Log today as ${FEELING_LABELS[feeling]}?` : 'How do you feel today?'}
          </AppText>
          <AppText isCentered>{describeEffect(feeling, storedFeeling)}</AppText>
        </Column>
      </Card>
      <FeelingButtons selected={feeling} onSelect={setFeeling} testID="confirm-check-in" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
});
