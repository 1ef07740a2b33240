import { StyleSheet } from 'react-native';

import type { Tone } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/use-theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone = 'accent', icon, testID }: BadgeProps) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]} testID={testID}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
