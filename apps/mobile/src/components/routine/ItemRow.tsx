import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsStacked } from '../../hooks/use-layout';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/controls/Touchable';

interface ItemRowProps {
  name: string;
  detail: string;
  accessibilityHint: string;
  onPress: () => void;
  /** The trailing controls. They move below the name with large text. */
  children: ReactNode;
}

export function ItemRow({ name, detail, accessibilityHint, onPress, children }: ItemRowProps) {
  const isStacked = useIsStacked();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <Touchable
        aria-label={`${name}, ${detail}`}
        accessibilityHint={accessibilityHint}
        onPress={onPress}
        style={[styles.text, !isStacked && styles.flexible]}
        testID="routine-item"
      >
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { justifyContent: 'center' },
  flexible: { flex: 1 },
});
