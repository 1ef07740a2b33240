import type { ForecastDay } from '../conditions';
import { getSelectedUpi, type Allergen } from '../pollen';

export const OUTLOOK_DAY_COUNT = 5;

export type PollenTrend = 'higher' | 'same' | 'lower';

/**
 * The day with the lowest selected UPI among the first five of `forecast`, the earliest on a tie.
 * A day without a value and an estimated future day cannot win.
 */
export function findBestDay(
  forecast: ForecastDay[],
  allergens: readonly Allergen[],
): ForecastDay | null {
  let best: { day: ForecastDay; upi: number } | null = null;
  for (const [index, day] of forecast.slice(0, OUTLOOK_DAY_COUNT).entries()) {
    const upi = getSelectedUpi(day, allergens);
    if (upi === null || (day.estimated && index > 0)) continue;
    if (!best || upi < best.upi) best = { day, upi };
  }
  return best?.day ?? null;
}

/** Compares the second day of `forecast` with the first. Null when either has no value. */
export function getTomorrowTrend(
  forecast: ForecastDay[],
  allergens: readonly Allergen[],
): PollenTrend | null {
  const [todayUpi = null, tomorrowUpi = null] = forecast
    .slice(0, 2)
    .map((day) => getSelectedUpi(day, allergens));
  if (todayUpi === null || tomorrowUpi === null) return null;
  if (tomorrowUpi === todayUpi) return 'same';
  return tomorrowUpi > todayUpi ? 'higher' : 'lower';
}
