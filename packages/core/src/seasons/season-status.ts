import type { ConditionsSnapshot } from '../conditions';
import { addMonths, countDaysBetween, getMonthStartDate, type LocalDate } from '../dates';
import { isPlant, type Plant, type PollenLevels, type PollenType } from '../pollen';
import { findTypicalSeason, getMonth, isWithinSeason, type Season } from './typical-seasons';
import { MONTH_COUNT } from './year-position';

export interface SeasonCountdown {
  boundary: 'start' | 'end';
  /** Days until the season's first or last day. 0 on the last day. */
  dayCount: number;
}

export interface SeasonStatus {
  type: PollenType;
  /** The provider's status. Null without pollen data. */
  inSeason: boolean | null;
  typicalSeason: Season | null;
  /** Null without a typical season, and when that season contradicts `inSeason`. */
  countdown: SeasonCountdown | null;
}

function computeCountdown(season: Season, localDate: LocalDate): SeasonCountdown {
  const [startMonth, endMonth] = season;
  const countMonthsUntil = (month: number) =>
    (month - getMonth(localDate) + MONTH_COUNT) % MONTH_COUNT;
  const countDaysUntilMonthStart = (monthOffset: number) =>
    countDaysBetween(localDate, addMonths(getMonthStartDate(localDate), monthOffset));

  return isWithinSeason(season, localDate)
    ? { boundary: 'end', dayCount: countDaysUntilMonthStart(countMonthsUntil(endMonth) + 1) - 1 }
    : { boundary: 'start', dayCount: countDaysUntilMonthStart(countMonthsUntil(startMonth)) };
}

/** A type is in season when its total or any of its plants is. */
function getReportedStatus({ pollen }: PollenLevels, type: PollenType): boolean | null {
  const statuses = pollen.flatMap((row) => (row.type === type ? (row.inSeason ?? []) : []));
  return statuses.length === 0 ? null : statuses.includes(true);
}

export function listPlantsInSeason({ pollen }: PollenLevels): Plant[] {
  return pollen.flatMap(({ plant, inSeason }) => (inSeason && isPlant(plant) ? [plant] : []));
}

export function getSeasonStatus(snapshot: ConditionsSnapshot, type: PollenType): SeasonStatus {
  const { location, localDate } = snapshot;
  const inSeason = getReportedStatus(snapshot, type);
  const typicalSeason = findTypicalSeason(location.stateCode, type);
  const hasCountdown =
    typicalSeason !== null &&
    (inSeason === null || inSeason === isWithinSeason(typicalSeason, localDate));
  const countdown = hasCountdown ? computeCountdown(typicalSeason, localDate) : null;
  return { type, inSeason, typicalSeason, countdown };
}
