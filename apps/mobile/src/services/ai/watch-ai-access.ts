import { isHealthConsentDue } from '@catkin/core/ai';

import type { AppContext } from '../app-context';
import { openConsentSheet } from './ai-consent';
import { requestMorningReading } from './request-reading';

function askForHealthConsent(app: AppContext): void {
  const { healthConnected } = app.stores.settings.getState();
  if (isHealthConsentDue(app.stores.ai.getState().consent, healthConnected)) openConsentSheet(app);
}

/**
 * Requests the morning reading when the user gains access to it, and asks about health data when
 * it is connected. Returns the function that stops it.
 */
export function watchAiAccess(app: AppContext): () => void {
  const { ai, premium, settings } = app.stores;
  const unsubscribers = [
    ai.subscribe(({ consent }, previous) => {
      if (consent === previous.consent) return;
      askForHealthConsent(app);
      // At launch the synchronization makes the request, after it has refreshed the conditions.
      if (previous.isConsentLoaded) void requestMorningReading(app);
    }),
    premium.subscribe(({ entitlement }, previous) => {
      if (entitlement?.premium && previous.entitlement?.premium === false) {
        void requestMorningReading(app);
      }
    }),
    settings.subscribe(({ healthConnected }, previous) => {
      if (healthConnected !== previous.healthConnected) askForHealthConsent(app);
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
