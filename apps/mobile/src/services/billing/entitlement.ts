import type { StoreEntitlement } from '@catkin/core/billing';
import { toTimestamp } from '@catkin/core/dates';

import { storedEntitlement } from '../../db/premium/stored-entitlement';
import type { AppContext } from '../app-context';
import { watchForDeletion } from '../current-state';

/** Invalidates every check in flight. The returned function tells whether this one is outdated. */
function startRevision(app: AppContext): () => boolean {
  const { premium } = app.stores;
  const wasDeleted = watchForDeletion(app);
  const revision = premium.getState().revision + 1;
  premium.setState({ revision });
  return () => wasDeleted() || premium.getState().revision !== revision;
}

/** Reads the last known entitlement unless one is in memory. An unreadable one stays unknown. */
export async function loadEntitlement(app: AppContext): Promise<void> {
  if (app.stores.premium.getState().entitlement) return;
  try {
    const stored = await storedEntitlement.read(app.secureStorage);
    app.stores.premium.setState(({ entitlement }) => ({ entitlement: entitlement ?? stored }));
  } catch (error) {
    console.warn('stored entitlement is unreadable', error);
  }
}

/** Applies `answer` even when it cannot be stored: the store remains the source of truth. */
export async function setEntitlement(app: AppContext, answer: StoreEntitlement): Promise<void> {
  startRevision(app);
  const entitlement = { ...answer, checkedAt: toTimestamp(app.clock.getNowMs()) };
  app.stores.premium.setState({ entitlement, hasCheckFailed: false });
  try {
    await storedEntitlement.write(app.secureStorage, entitlement);
  } catch (error) {
    console.warn('entitlement could not be stored', error);
  }
}

/** Asks the store. A failure keeps the last known entitlement and sets `hasCheckFailed`. */
export async function refreshEntitlement(app: AppContext): Promise<void> {
  const isSuperseded = startRevision(app);
  app.stores.premium.setState({ hasCheckFailed: false });
  await loadEntitlement(app);
  try {
    const answer = await app.billing.getEntitlement();
    if (!isSuperseded()) await setEntitlement(app, answer);
  } catch (error) {
    console.warn('entitlement check failed', error);
    if (!isSuperseded()) app.stores.premium.setState({ hasCheckFailed: true });
  }
}

/** Forgets the last known entitlement. The subscription itself continues in the store. */
export async function clearEntitlement(app: AppContext): Promise<void> {
  startRevision(app);
  await storedEntitlement.remove(app.secureStorage);
  app.stores.premium.setState({ entitlement: null, hasCheckFailed: false });
}

/** Checks again when the store reports a change, and after the onboarding that follows a deletion. */
export function watchEntitlement(app: AppContext): () => void {
  const unsubscribers = [
    app.billing.subscribe(() => void refreshEntitlement(app)),
    app.stores.settings.subscribe(({ onboarded }, previous) => {
      if (onboarded && !previous.onboarded) void refreshEntitlement(app);
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
