import { View } from 'react-native';

import { RADII, SPACING } from '../../../constants/layout';
import { useIsStacked } from '../../../hooks/use-layout';
import { createStylesHook } from '../../../hooks/use-theme';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each segment gets `<testID>-<value>`. */
  testID: string;
}

/** The share of the screen's width below which segments size to their labels and wrap. */
const MIN_EQUAL_SEGMENT_WIDTH = 120;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const hasEqualWidths = !useIsStacked(options.length * MIN_EQUAL_SEGMENT_WIDTH);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasEqualWidths && styles.equalSegment,
              isSelected && styles.selected,
            ]}
            testID={`${testID}-${option.value}`}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'text' : 'secondaryText'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xxs,
    borderRadius: RADII.control,
    backgroundColor: colors.muted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control - SPACING.xxs,
  },
  equalSegment: { flexBasis: 0 },
  selected: { backgroundColor: colors.card, boxShadow: `0 0 0 1px ${colors.border}` },
}));
