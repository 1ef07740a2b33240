import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { AiBadge } from './AiBadge';

interface MorningReadingFrameProps {
  text: string;
  isAiWritten?: boolean;
  children?: ReactNode;
}

export function MorningReadingFrame({ text, isAiWritten, children }: MorningReadingFrameProps) {
  return (
    <Card testID="morning-reading">
      <CardHeader title="Morning reading">{isAiWritten && <AiBadge />}</CardHeader>
      <AppText testID="morning-reading-text">{text}</AppText>
      {children}
    </Card>
  );
}
