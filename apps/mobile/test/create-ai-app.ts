import type { AiSummary, AiText } from '../src/api/generated/schemas';
import { grantAiConsent } from '../src/services/ai/ai-consent';
import { createTestApp } from './create-test-app';
import { grantPremium } from './grant-premium';

/** A subscriber with AI on. The nth AI request of either kind is answered with "AI text n". */
export async function createAiApp(options: Parameters<typeof createTestApp>[0] = {}) {
  let responseCount = 0;
  const sendAiRequest = jest.fn<Promise<AiText>, [AiSummary]>(async () => ({
    text: `AI text ${++responseCount}`,
  }));
  const testApp = await createTestApp({
    ...options,
    api: { createAiReading: sendAiRequest, createAiExplanation: sendAiRequest, ...options.api },
  });
  await grantPremium(testApp);
  await grantAiConsent(testApp.app, { health: 'unasked' });

  /** Makes the next request wait. Resolves, once it is sent, to the function that answers it. */
  function holdNextRequest(): Promise<() => void> {
    return new Promise((resolveSent) => {
      sendAiRequest.mockImplementationOnce(
        () => new Promise((resolve) => resolveSent(() => resolve({ text: 'Late AI text' }))),
      );
    });
  }

  return { ...testApp, sendAiRequest, holdNextRequest };
}
