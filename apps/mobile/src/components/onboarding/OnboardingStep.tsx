import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { IconButton } from '../ui/controls/IconButton';
import { Row } from '../ui/Row';
import { Screen } from '../ui/screen/Screen';

export interface StepProps {
  progress: { index: number; count: number };
  onBack: () => void;
  onNext: () => void;
}

interface OnboardingStepProps extends Omit<StepProps, 'onNext'> {
  title: string;
  text: string;
  illustration?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  progress,
  onBack,
  title,
  text,
  illustration,
  footer,
  children,
}: OnboardingStepProps) {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <Row gap="md" style={styles.header}>
        {progress.index > 0 && (
          <IconButton icon="chevron-back" label="Back" onPress={onBack} testID="back" />
        )}
        <View
          accessible
          role="img"
          aria-label={`Step ${progress.index + 1} of ${progress.count}`}
          style={styles.progress}
        >
          {Array.from({ length: progress.count }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, index <= progress.index && styles.reachedSegment]}
            />
          ))}
        </View>
      </Row>
      {illustration}
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="secondaryText">{text}</AppText>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { minHeight: MIN_TARGET_SIZE },
  progress: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.accent },
}));
