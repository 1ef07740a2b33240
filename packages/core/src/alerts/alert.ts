import type { ConditionsSnapshot } from '../conditions';
import type { LocalDate, LocalTime } from '../dates';
import type { AllergenLevel } from '../pollen';
import type { AlertType } from '../settings';

export const MIN_ALERT_UPI = 4;

/** There is at most one alert per key. */
export interface AlertKey {
  type: AlertType;
  localDate: LocalDate;
}

export interface HourlyAlertFacts {
  type: 'air' | 'pressure' | 'storm';
  /** The start of the first hour that reaches the threshold. */
  onsetTime: LocalTime;
  /** Where that hour lies, seen from the delivery. */
  phase: 'upcoming' | 'current' | 'past';
  /** The highest AQI, pressure drop in hPa or storm probability from that hour on. */
  peakValue: number;
}

/** Holds no feelings, because the text shows on the lock screen. */
export interface WeeklyAlertFacts {
  type: 'weekly';
  checkInCount: number;
  pollenPeak: (AllergenLevel & { localDate: LocalDate }) | null;
}

type AlertFacts =
  /** `snapshot` is null when there is no data for that morning. */
  | { type: 'briefing'; snapshot: ConditionsSnapshot | null }
  | { type: 'pollen'; level: AllergenLevel }
  | HourlyAlertFacts
  | WeeklyAlertFacts
  | { type: 'reminder' };

/** An alert, the instant of its delivery and the facts that its text needs. */
export type PlannedAlert = AlertFacts & { localDate: LocalDate; atMs: number };

/** Such as `pollen:2027-04-13`. */
export function getAlertId({ type, localDate }: AlertKey): string {
  return `${type}:${localDate}`;
}
