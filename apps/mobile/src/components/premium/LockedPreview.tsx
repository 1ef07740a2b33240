import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useApp } from '../../hooks/use-app';
import { createStylesHook } from '../../hooks/use-theme';
import { openUpgradeSheet } from '../../services/billing/upgrade-sheet';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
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
        <View style={styles.dimmed}>{children}</View>
      </View>
      <Card style={styles.offer}>
        <AppText variant="bodyStrong" isCentered>
          {benefit}
        </AppText>
        <Button
          label="Unlock with Premium"
          icon="lock-open-outline"
          onPress={() => openUpgradeSheet(app)}
          testID="upgrade-open"
        />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  example: { pointerEvents: 'none' },
  tag: { zIndex: 1, alignSelf: 'center', flexDirection: 'row', marginBottom: -SPACING.md },
  dimmed: { gap: SPACING.md, opacity: 0.5 },
  offer: {
    marginTop: -SPACING.xs,
    marginHorizontal: SPACING.md,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
