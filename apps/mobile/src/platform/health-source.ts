import type { HealthRecords, TimeInterval } from '@catkin/core/health';

/** `installRequired`: Health Connect is missing or out of date. */
export type HealthAvailability = 'available' | 'installRequired' | 'unsupported';

/** The phone's health store. The app only reads from it, and only in the foreground. */
export interface HealthSource {
  /** The name that the user knows the store by. */
  name: string;
  getAvailability(): Promise<HealthAvailability>;
  /** Prompts when the system allows it. It gives no answer, because iOS conceals a denial. */
  requestPermission(): Promise<void>;
  /** A metric without permission has no records. Rejects when the store cannot be read. */
  readRecords(interval: TimeInterval): Promise<HealthRecords>;
  /** Opens the place where the user installs the store or changes its permissions. */
  openSettings(): Promise<void>;
}
