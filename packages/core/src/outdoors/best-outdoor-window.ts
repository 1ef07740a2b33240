import { isUnhealthyAqi } from '../air';
import {
  getHourDate,
  getHourEndMs,
  getHourTime,
  type ConditionsSnapshot,
  type HourlyConditions,
} from '../conditions';
import { addDays, getLocalTime, type LocalDate, type LocalTime } from '../dates';
import { computeTenthsLost } from '../grade';
import { isRaining, isStormLikely } from '../weather';
import { getHourlySelectedUpi } from './hourly-upi';

export type OutdoorCaution = 'rain' | 'storm' | 'air';

export interface OutdoorWindow {
  isTomorrow: boolean;
  startTime: LocalTime;
  endTime: LocalTime;
  cautions: OutdoorCaution[];
}

type HourPair = [HourlyConditions, HourlyConditions];

const EARLIEST_START_TIME = '06:00';
/** A two-hour window that starts at this time ends at 21:00. */
const LATEST_START_TIME = '19:00';

function listRemainingPairs(
  { hourly, instantMs }: ConditionsSnapshot,
  localDate: LocalDate,
): HourPair[] {
  return hourly.flatMap((first, index): HourPair[] => {
    const second = hourly[index + 1];
    const startTime = getHourTime(first);
    const isCandidate =
      getHourDate(first) === localDate &&
      startTime >= EARLIEST_START_TIME &&
      startTime <= LATEST_START_TIME &&
      getHourEndMs(first) > instantMs;
    return second && isCandidate ? [[first, second]] : [];
  });
}

/** Infinity when a value is missing, so that the hour cannot win. */
function computeExposure(snapshot: ConditionsSnapshot, hour: HourlyConditions): number {
  const upi = getHourlySelectedUpi(snapshot, hour);
  if (upi === null || hour.aqi.overall === null) return Infinity;
  return computeTenthsLost('pollen', upi) + hour.aqi.overall;
}

function listCautions(pair: HourPair): OutdoorCaution[] {
  const cautions: OutdoorCaution[] = [];
  if (pair.some(({ aqi }) => isUnhealthyAqi(aqi.overall))) cautions.push('air');
  if (pair.some(({ weather }) => isStormLikely(weather.stormProb))) cautions.push('storm');
  if (pair.some(({ weather }) => isRaining(weather))) cautions.push('rain');
  return cautions;
}

/**
 * The two consecutive daytime hours with the least pollen and AQI, the earliest on a tie.
 * Uses tomorrow once today has no window left. Returns null for stale or missing data.
 */
export function findBestOutdoorWindow(snapshot: ConditionsSnapshot): OutdoorWindow | null {
  if (snapshot.stale) return null;

  const todayPairs = listRemainingPairs(snapshot, snapshot.localDate);
  const isTomorrow = todayPairs.length === 0;
  const pairs = isTomorrow
    ? listRemainingPairs(snapshot, addDays(snapshot.localDate, 1))
    : todayPairs;

  const exposures = pairs.map(
    ([first, second]) => computeExposure(snapshot, first) + computeExposure(snapshot, second),
  );
  const lowestExposure = Math.min(...exposures);
  const bestPair = pairs[exposures.indexOf(lowestExposure)];
  if (!bestPair || lowestExposure === Infinity) return null;

  return {
    isTomorrow,
    startTime: getHourTime(bestPair[0]),
    endTime: getLocalTime(getHourEndMs(bestPair[1]), snapshot.location.timezone),
    cautions: listCautions(bestPair),
  };
}
