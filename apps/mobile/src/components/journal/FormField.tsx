import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';

interface FormFieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** The label and error of a control that is not a text field. */
export function FormField({ label, error, children }: FormFieldProps) {
  return (
    <Column gap="sm">
      <AppText variant="secondaryStrong" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText variant="secondary" color="veryHigh" role="alert">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}
