import { getHourEndMs, getHourTime, type ConditionsSnapshot } from '../conditions';
import { addDays, getInstantAt, type LocalTime } from '../dates';

export interface HourlyAqi {
  /** Unique, unlike `localTime`, which repeats when daylight saving time ends. */
  time: string;
  localTime: LocalTime;
  aqi: number | null;
  isCurrent: boolean;
}

/** Every hour that overlaps the snapshot's date. A stale snapshot has no current hour. */
export function listHourlyAqi(snapshot: ConditionsSnapshot): HourlyAqi[] {
  const { localDate, location, hourly, currentHour, stale } = snapshot;
  const startMs = getInstantAt(localDate, '00:00', location.timezone);
  const endMs = getInstantAt(addDays(localDate, 1), '00:00', location.timezone);
  return hourly
    .filter((hour) => getHourEndMs(hour) > startMs && Date.parse(hour.time) < endMs)
    .map((hour) => ({
      time: hour.time,
      localTime: getHourTime(hour),
      aqi: hour.aqi.overall,
      isCurrent: !stale && hour === currentHour,
    }));
}

interface AqiExtreme {
  aqi: number;
  localTime: LocalTime;
}

export type AqiExtremes = Record<'lowest' | 'highest', AqiExtreme>;

/** The earliest hour wins a tie. Returns null when no hour has a value. */
export function findAqiExtremes(hours: HourlyAqi[]): AqiExtremes | null {
  const known = hours.flatMap(({ aqi, localTime }) => (aqi === null ? [] : [{ aqi, localTime }]));
  if (known.length === 0) return null;
  return {
    lowest: known.reduce((lowest, hour) => (hour.aqi < lowest.aqi ? hour : lowest)),
    highest: known.reduce((highest, hour) => (hour.aqi > highest.aqi ? hour : highest)),
  };
}
