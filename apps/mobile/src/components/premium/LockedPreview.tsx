import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout';
import { useApp } from '../../hooks/use-app';
import { createStylesHook } from '../../hooks/use-theme';
import { openUpgradeSheet } from '../../services/billing/upgrade-sheet';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/controls/Button';

interface LockedPreviewProps {
  /** One line that says what the feature gives. */
  benefit: string;
  /** The real component, with example data and without controls. */
  children: ReactNode;
  testID?: string;
}

export function LockedPreview({ benefit, children, testID }: LockedPreviewProps) {
  const app = useApp();
  const styles = useStyles();
  return (
    <View testID={testID}>
      <View aria-hidden aria-disabled style={styles.example}>
        <View style={styles.tag}>
          <Badge label="Example" tone="none" />
        </View>
        <View style={styles.backing}>
          <View style={styles.dimmed}>{children}</View>
        </View>
      </View>
      <View style={styles.offer}>
        <AppText variant="bodyStrong" isCentered>
          {benefit}
        </AppText>
        <Button
          label="Unlock with Premium"
          icon="lock-open-outline"
          onPress={() => openUpgradeSheet(app)}
          testID="upgrade-open"
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  example: { zIndex: 1, pointerEvents: 'none' },
  tag: { zIndex: 1, alignSelf: 'center', flexDirection: 'row', marginBottom: -SPACING.md },
  // Opaque, so that the offer tucked behind the example does not show through it.
  backing: { borderRadius: RADII.card, backgroundColor: colors.card },
  dimmed: { gap: SPACING.md, opacity: 0.55 },
  offer: {
    gap: SPACING.md,
    marginTop: -RADII.card,
    padding: SPACING.lg,
    paddingTop: RADII.card + SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    backgroundColor: colors.muted,
  },
}));
