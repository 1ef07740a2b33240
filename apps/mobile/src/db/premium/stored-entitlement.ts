import { entitlementSchema } from '@catkin/core/billing';

import { defineStoredValue } from '../stored-value';

/** Belongs in secure storage. */
export const storedEntitlement = defineStoredValue('entitlement', 1, entitlementSchema);
