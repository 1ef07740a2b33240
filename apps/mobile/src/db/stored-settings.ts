import { settingsSchema } from '@catkin/core/settings';

import { defineStoredValue } from './stored-value';

export const storedSettings = defineStoredValue('settings', 1, settingsSchema);
