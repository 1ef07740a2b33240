import { isHealthConsentDue, type AiConsent } from '@catkin/core/ai';

import { storedAiConsent } from '../../db/premium/stored-ai-consent';
import { IDLE_AI_REQUESTS } from '../../store/ai-store';
import type { AppContext } from '../app-context';
import { reportFailure } from '../snackbar';

function applyConsent(app: AppContext, consent: AiConsent | null): void {
  app.stores.ai.setState({ consent, isConsentLoaded: true, requests: IDLE_AI_REQUESTS });
}

/** Turns AI off at once, which discards the responses in flight, then removes the stored consent. */
export function clearAiData(app: AppContext): Promise<void> {
  applyConsent(app, null);
  return storedAiConsent.remove(app.secureStorage);
}

/** Reads the stored consent once. AI stays off when the read rejects. */
export async function loadAiConsent(app: AppContext): Promise<void> {
  const isLoaded = () => app.stores.ai.getState().isConsentLoaded;
  if (isLoaded()) return;
  // The iOS keychain survives a reinstall, and the settings do not.
  if (!app.stores.settings.getState().onboarded) return clearAiData(app);
  const consent = await storedAiConsent.read(app.secureStorage);
  if (!isLoaded()) applyConsent(app, consent);
}

/** Stores `consent`, then applies it. When the write fails, it rejects and nothing changes. */
export async function grantAiConsent(app: AppContext, consent: AiConsent): Promise<void> {
  await storedAiConsent.write(app.secureStorage, consent);
  applyConsent(app, consent);
}

export async function withdrawAiConsent(app: AppContext): Promise<void> {
  await reportFailure(
    app,
    clearAiData(app),
    "AI is off, but that couldn't be saved. Check it again after a restart.",
  );
}

/** Stops sending health metrics at once and keeps the rest of the consent, if there is one. */
export async function withdrawHealthConsent(
  app: AppContext,
  health: Exclude<AiConsent['health'], 'allowed'>,
): Promise<void> {
  const { consent } = app.stores.ai.getState();
  if (!consent || consent.health === health) return;
  applyConsent(app, { health });
  await reportFailure(
    app,
    storedAiConsent.write(app.secureStorage, { health }),
    "Health data won't be sent, but that couldn't be saved. Check it again after a restart.",
  );
}

export function openConsentSheet(app: AppContext): void {
  app.stores.ai.setState({ isConsentSheetOpen: true });
}

/** Closing the sheet without an answer about connected health data declines it. */
export function closeConsentSheet(app: AppContext): void {
  app.stores.ai.setState({ isConsentSheetOpen: false });
  const { healthConnected } = app.stores.settings.getState();
  if (isHealthConsentDue(app.stores.ai.getState().consent, healthConnected)) {
    void withdrawHealthConsent(app, 'declined');
  }
}
