import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardHeader } from '../ui/CardHeader';
import { AiBadge } from './AiBadge';

interface ExplanationCardProps {
  text: string;
  subtitle?: string;
  children?: ReactNode;
}

export function ExplanationCard({ text, subtitle, children }: ExplanationCardProps) {
  return (
    <Card>
      <CardHeader title="Today's air, explained" subtitle={subtitle}>
        <AiBadge />
      </CardHeader>
      <AppText aria-live="polite">{text}</AppText>
      {children}
    </Card>
  );
}
