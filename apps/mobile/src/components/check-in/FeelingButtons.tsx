import { FEELINGS, type Feeling } from '@catkin/core/journal';
import { View } from 'react-native';

import { BUTTON_HEIGHT, RADII, SPACING } from '../../constants/layout';
import { FEELING_TONES } from '../../constants/tones';
import { FEELING_LABELS } from '../../format/labels';
import { useIsStacked } from '../../hooks/use-layout';
import { createStylesHook, useColors } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/controls/Touchable';
import { FeelingIcon } from './FeelingIcon';

interface FeelingButtonsProps {
  selected: Feeling | null;
  onSelect: (feeling: Feeling) => void;
  /** Each button gets `<testID>-<feeling>`. */
  testID?: string;
}

const MIN_WIDTH_FOR_INLINE_ICON = 340;
const MIN_WIDTH_FOR_ROW = 230;

export function FeelingButtons({ selected, onSelect, testID = 'check-in' }: FeelingButtonsProps) {
  const styles = useStyles();
  const { tones } = useColors();
  const isColumn = useIsStacked(MIN_WIDTH_FOR_ROW);
  const isIconAbove = useIsStacked(MIN_WIDTH_FOR_INLINE_ICON) && !isColumn;

  return (
    <View role="radiogroup" aria-label="Feeling" style={[styles.group, !isColumn && styles.row]}>
      {FEELINGS.map((feeling) => {
        const isSelected = feeling === selected;
        const tone = FEELING_TONES[feeling];
        return (
          <Touchable
            key={feeling}
            role="radio"
            aria-label={FEELING_LABELS[feeling]}
            aria-checked={isSelected}
            onPress={() => onSelect(feeling)}
            style={[
              styles.button,
              !isColumn && styles.flexible,
              isIconAbove ? styles.iconAbove : styles.row,
              isSelected && { backgroundColor: tones[tone].tint, borderColor: tones[tone].fill },
            ]}
            testID={`${testID}-${feeling}`}
          >
            <FeelingIcon feeling={feeling} />
            <AppText variant="bodyStrong" color={isSelected ? tone : 'text'}>
              {FEELING_LABELS[feeling]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  iconAbove: { gap: SPACING.xxs },
}));
