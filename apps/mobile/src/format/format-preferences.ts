import type { Settings } from '@catkin/core/settings';

export interface FormatPreferences {
  usesUsUnits: boolean;
  uses24HourClock: boolean;
}

/** Applies the overrides in `settings` to the phone's `locale`. */
export function resolveFormatPreferences(
  { units, timeFormat }: Pick<Settings, 'units' | 'timeFormat'>,
  locale: FormatPreferences,
): FormatPreferences {
  return {
    usesUsUnits: units === 'system' ? locale.usesUsUnits : units === 'us',
    uses24HourClock: timeFormat === 'system' ? locale.uses24HourClock : timeFormat === '24h',
  };
}
