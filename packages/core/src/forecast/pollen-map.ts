import { countDaysBetween, getLocalDate, type LocalDate } from '../dates';
import type { PollenType } from '../pollen';
import { findTypicalSeason, isWithinSeason } from '../seasons';

/** The response of `GET /v1/pollen-map`. */
export interface PollenMap {
  /** The UTC date of the values. */
  date: LocalDate;
  states: { code: string; upi: number | null }[];
}

export interface CachedPollenMap extends PollenMap {
  receivedAt: string;
}

/** What the map shows: one day's values, or the typical seasons on a date. */
export type MapLayer =
  | { kind: 'current' | 'stale'; date: LocalDate; states: PollenMap['states'] }
  | { kind: 'typical'; date: LocalDate; type: PollenType };

/** A UPI, a typical status, or null for no data. */
export type MapValue = number | 'inSeason' | 'outOfSeason' | null;

const MAX_STALE_DAY_COUNT = 2;

/**
 * Values are stale once their date has ended both in UTC and in `timezone`. Without values, or
 * more than `MAX_STALE_DAY_COUNT` days later, the layer has typical seasons.
 */
export function selectMapLayer(
  map: PollenMap | undefined,
  type: PollenType,
  nowMs: number,
  timezone: string,
): MapLayer {
  const today = getLocalDate(nowMs, timezone);
  const typicalLayer: MapLayer = { kind: 'typical', date: today, type };
  if (!map?.states.some(({ upi }) => upi !== null)) return typicalLayer;

  const { date, states } = map;
  const ageDayCount = Math.min(
    countDaysBetween(date, today),
    countDaysBetween(date, getLocalDate(nowMs, 'UTC')),
  );
  if (ageDayCount > MAX_STALE_DAY_COUNT) return typicalLayer;
  return { kind: ageDayCount > 0 ? 'stale' : 'current', date, states };
}

export function getMapValue(layer: MapLayer, stateCode: string): MapValue {
  if (layer.kind !== 'typical') {
    return layer.states.find(({ code }) => code === stateCode)?.upi ?? null;
  }
  const season = findTypicalSeason(stateCode, layer.type);
  if (!season) return null;
  return isWithinSeason(season, layer.date) ? 'inSeason' : 'outOfSeason';
}

const MAP_VALUE_ORDER: MapValue[] = [5, 4, 3, 2, 1, 0, 'inSeason', 'outOfSeason', null];

export interface StateGroup<State> {
  value: MapValue;
  states: State[];
}

/** Groups `states` by their value in `layer`, most pollen first, without empty groups. */
export function groupStatesByValue<State extends { code: string }>(
  layer: MapLayer,
  states: State[],
): StateGroup<State>[] {
  const values = states.map(({ code }) => getMapValue(layer, code));
  return MAP_VALUE_ORDER.filter((value) => values.includes(value)).map((value) => ({
    value,
    states: states.filter((_, index) => values[index] === value),
  }));
}
