import { AppText } from '@catkin/mobile/src/components/ui/AppText';
import { Column } from '@catkin/mobile/src/components/ui/Column';
import { Touchable } from '@catkin/mobile/src/components/ui/controls/Touchable';
import { RADII } from '@catkin/mobile/src/constants/layout';
import { createStylesHook } from '@catkin/mobile/src/hooks/use-theme';
import { View } from 'react-native';

interface NumberGridProps {
  title: string;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
  /** Each cell gets `<testID>-<label>`. */
  testID: string;
}

export function NumberGrid({
  title,
  values,
  selectedValue,
  formatValue,
  onSelect,
  testID,
}: NumberGridProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <AppText variant="label">{title}</AppText>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {values.map((value) => {
          const label = formatValue(value);
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.cell, isSelected && styles.selected]}
              testID={`${testID}-${label}`}
            >
              <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'} isCentered>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%', justifyContent: 'center', borderRadius: RADII.control },
  selected: { backgroundColor: colors.accent },
}));
