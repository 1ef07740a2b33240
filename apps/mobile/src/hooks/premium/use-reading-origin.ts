import type { Reading } from '@catkin/core/ai';

import { formatTimestamp } from '../../format/dates';
import { useFormatPreferences } from '../use-settings';
import { useTimezone } from '../use-time';

/** "8:12 AM in Austin" */
export function useReadingOrigin({ createdAt, locationLabel }: Reading): string {
  const time = formatTimestamp(createdAt, useTimezone(), useFormatPreferences());
  return `${time} in ${locationLabel}`;
}
