import type { ReactNode } from 'react';

interface LockedPreviewProps {
  /** One line that says what the feature gives. */
  benefit: string;
  /** The real component, with example data. */
  children: ReactNode;
  testID?: string;
}

export function LockedPreview({ children }: LockedPreviewProps) {
  return children;
}
