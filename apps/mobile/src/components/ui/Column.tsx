import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/layout';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: ColumnProps) {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
