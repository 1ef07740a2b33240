import type { AppContext } from '../app-context';
import { setEntitlement } from './entitlement';

/** An outcome that the user must be told about. Success shows as the entitlement itself. */
export type BillingNotice = 'pending' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

/** Resolves to null after a completed or a cancelled purchase. */
export async function purchasePlan(app: AppContext, planId: string): Promise<BillingNotice | null> {
  try {
    const result = await app.billing.purchase(planId);
    if (result.status === 'purchased') await setEntitlement(app, result.entitlement);
    return result.status === 'pending' ? 'pending' : null;
  } catch (error) {
    console.warn('purchase failed', error);
    return 'purchaseFailed';
  }
}

/** Resolves to null when a subscription was restored or the user cancelled the sign-in. */
export async function restorePurchases(app: AppContext): Promise<BillingNotice | null> {
  try {
    const answer = await app.billing.restore();
    if (!answer) return null;
    await setEntitlement(app, answer);
    return answer.premium ? null : 'nothingToRestore';
  } catch (error) {
    console.warn('restore failed', error);
    return 'restoreFailed';
  }
}
