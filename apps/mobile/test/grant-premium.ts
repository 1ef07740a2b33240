import type { Fakes } from '../../../dev/preview/src/fakes/create-fakes';
import type { AppContext } from '../src/services/app-context';
import { refreshEntitlement } from '../src/services/billing/entitlement';

/** Makes the user of a `createTestApp` result a subscriber. */
export function grantPremium({ app, fakes }: { app: AppContext; fakes: Fakes }): Promise<void> {
  fakes.billing.grantSubscription();
  return refreshEntitlement(app);
}
