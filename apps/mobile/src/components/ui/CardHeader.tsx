import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  /** A badge, link or chevron. It moves below the title when both do not fit. */
  children?: ReactNode;
}

export function CardHeader({ title, subtitle, children }: CardHeaderProps) {
  return (
    <Column gap="xs">
      <Row isSpread canWrap>
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {children}
      </Row>
      {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
