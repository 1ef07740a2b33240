import { StyleSheet } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/layout';
import { useIsStacked } from '../../../hooks/use-layout';
import { useColors } from '../../../hooks/use-theme';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { TextButton } from '../controls/TextButton';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';

interface BannerProps {
  icon: IconName;
  title?: string;
  text: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Banner({ icon, title, text, tone = 'none', action, testID }: BannerProps) {
  const isStacked = useIsStacked();
  const backgroundColor = useColors().tones[tone].tint;
  const button = action && <TextButton {...action} color={tone === 'none' ? 'accent' : tone} />;
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor }]} testID={testID}>
      {!isStacked && <Icon name={icon} color={tone} />}
      <Column gap={isStacked ? 'sm' : 'xxs'} isFlexible aria-live="polite">
        {title ? (
          <AppText variant="bodyStrong" color={tone === 'none' ? 'text' : tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" color="text">
          {text}
        </AppText>
        {isStacked && button}
      </Column>
      {!isStacked && button}
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACING.md, borderRadius: RADII.control } });
