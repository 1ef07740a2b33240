import { z } from 'zod';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  /** For display only: it is in the past during a grace period, and Google Play reports none. */
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The store's answer, before the app adds the time of the check. */
export type StoreEntitlement = Omit<Entitlement, 'checkedAt'>;

export const NO_ENTITLEMENT: StoreEntitlement = { premium: false, expiresAt: null };

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'pending' | 'cancelled' };
