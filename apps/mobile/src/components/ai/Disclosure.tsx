import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Touchable } from '../ui/controls/Touchable';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';

interface DisclosureProps {
  label: string;
  children: ReactNode;
  testID: string;
}

/** A row at the end of a card that reveals `children`. */
export function Disclosure({ label, children, testID }: DisclosureProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column style={!isExpanded && styles.collapsed}>
      <Divider />
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
        testID={testID}
      >
        <AppText variant="secondaryStrong" color="accent" style={styles.label}>
          {label}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
      </Touchable>
      {isExpanded && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  collapsed: { marginBottom: -SPACING.md },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
