import { useDeferredValue, type ReactNode } from 'react';

interface DeferredProps {
  children: ReactNode;
  fallback?: ReactNode;
}

/** Mounts `children` in a second render, so that the top of a screen does not wait for them. */
export function Deferred({ children, fallback }: DeferredProps) {
  return useDeferredValue(true, false) ? children : fallback;
}
