import { createContext, use } from 'react';

export interface RootMetrics {
  width: number;
  height: number;
  fontScale: number;
}

/** Measured on the root view, because window dimensions can miss a fold. */
export const RootMetricsProvider = createContext<RootMetrics>({
  width: 0,
  height: 0,
  fontScale: 1,
});

const MIN_TWO_COLUMN_WIDTH = 600;
const MIN_FULL_SIZE = 480;
const MIN_REGULAR_WIDTH = 372;
const MIN_UNSTACKED_WIDTH = 280;

/** `glance` is a cover screen; `twoColumn` an unfolded phone or a tablet. */
export function useLayoutMode(): 'glance' | 'single' | 'twoColumn' {
  const { width, height } = use(RootMetricsProvider);
  if (height < MIN_FULL_SIZE) return width < MIN_FULL_SIZE ? 'glance' : 'single';
  return width >= MIN_TWO_COLUMN_WIDTH ? 'twoColumn' : 'single';
}

/** True when a column, divided by the font scale, is too narrow for side-by-side content. */
export function useIsStacked(minWidth = MIN_UNSTACKED_WIDTH): boolean {
  const { width, fontScale } = use(RootMetricsProvider);
  const columnWidth = useLayoutMode() === 'twoColumn' ? width / 2 : width;
  return columnWidth / fontScale < minWidth;
}

/** True on the narrowest phones and with larger text, where side-by-side content tightens. */
export function useIsCompact(): boolean {
  return useIsStacked(MIN_REGULAR_WIDTH);
}
