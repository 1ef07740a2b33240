import type { OutlookDay } from '@catkin/core/insights';

export interface OutlookProps {
  days: OutlookDay[];
  /** Null draws no line and flags no day. */
  limitUpi: number | null;
  isStale: boolean;
}
