import { aiConsentSchema } from '@catkin/core/ai';

import { defineStoredValue } from '../stored-value';

/** Belongs in secure storage. */
export const storedAiConsent = defineStoredValue('ai-consent', 1, aiConsentSchema);
