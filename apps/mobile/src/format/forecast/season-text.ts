import type { SeasonCountdown, SeasonStatus } from '@catkin/core/seasons';

import { formatCount } from '../text';

function describeCountdown({ boundary, dayCount }: SeasonCountdown): string {
  const verb = boundary === 'start' ? 'starts' : 'ends';
  return dayCount === 0 ? `${verb} about now` : `${verb} in about ${formatCount(dayCount, 'day')}`;
}

/** "In season · ends in about 48 days" */
export function describeSeasonStatus({ inSeason, countdown }: SeasonStatus): string {
  if (inSeason === null) {
    return countdown ? `Typically ${describeCountdown(countdown)}` : 'No data';
  }
  const status = inSeason ? 'In season' : 'Out of season';
  return countdown ? `${status} · ${describeCountdown(countdown)}` : status;
}
