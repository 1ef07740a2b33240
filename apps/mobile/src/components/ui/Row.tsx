import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/layout';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Pushes the first and last child apart. */
  isSpread?: boolean;
  canWrap?: boolean;
}

export function Row({ gap = 'sm', isSpread, canWrap, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isSpread && styles.spread,
        canWrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
