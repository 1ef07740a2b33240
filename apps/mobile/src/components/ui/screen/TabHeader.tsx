import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** The screen's trailing action. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  return (
    <Column gap="xxs">
      <Row isSpread canWrap>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {children}
      </Row>
      {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
    </Column>
  );
}
