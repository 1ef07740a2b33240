import type { Coordinates } from '@catkin/core/location';

export interface LocationSource {
  /** Prompts when the system allows it. Precise and coarse access both count as granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Unrounded. Rejects when the phone has no position. */
  getPosition(): Promise<Coordinates>;
}
