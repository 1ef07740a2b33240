import type { Page, Request } from '@playwright/test';

import { AI_FAKES, requestAllExplanations } from './fixtures/premium';
import { expect, test } from './fixtures/test';
import { API_PATH } from './support/preview';

const NOTE = 'Sneezed all through the meeting';

/** Every request of the page, except those for the app's own static files. */
function captureRequests(page: Page, baseURL: string | undefined): Request[] {
  const requests: Request[] = [];
  page.context().on('request', (request) => {
    const { origin, pathname } = new URL(request.url());
    const isStaticFile =
      request.method() === 'GET' && origin === baseURL && !pathname.startsWith(API_PATH);
    if (!isStaticFile) requests.push(request);
  });
  return requests;
}

function getPath(request: Request): string {
  return new URL(request.url()).pathname.replace(API_PATH, '');
}

function listAiPaths(requests: Request[]): string[] {
  return requests.map(getPath).filter((path) => path.startsWith('/v1/ai/'));
}

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value !== null && typeof value === 'object'
    ? Object.values(value).flatMap(listStrings)
    : [];
}

test('acceptance 6: a fourth explanation shows the limit and sends nothing', async ({
  app,
  page,
  baseURL,
}) => {
  const requests = captureRequests(page, baseURL);
  await app.launch({ path: '/air', fakes: AI_FAKES });
  await expect(page.getByTestId('explain-air-caption')).toHaveText('3 of 3 left');
  await requestAllExplanations(page);

  await page.getByTestId('explain-air').click();

  await expect(page.getByText('Limit reached today')).toBeVisible();
  expect(listAiPaths(requests).filter((path) => path === '/v1/ai/explain')).toHaveLength(3);
});

test('acceptance 7: with AI off, the morning card is the standard reading without a label', async ({
  app,
  page,
}) => {
  await app.launch({ fakes: AI_FAKES });
  const card = page.getByTestId('morning-reading');
  await expect(card).toContainText('AI-written');

  await page.getByTestId('tab-settings').click();
  await page.getByRole('switch', { name: 'AI readings' }).click();
  await page.getByTestId('tab-today').click();

  await expect(card.getByTestId('morning-reading-text')).toHaveText(
    'Grass pollen is high today. Air quality is good. Keep the windows shut if you can, and rinse off after time outside.',
  );
  await expect(card).not.toContainText('AI-written');
});

for (const { apiMode, cause } of [
  { apiMode: 'slow', cause: 'took too long' },
  { apiMode: 'failing', cause: 'having trouble' },
  { apiMode: 'invalid', cause: "couldn't be read" },
]) {
  test(`an explanation in ${apiMode} mode is not counted, and Retry succeeds`, async ({
    app,
    page,
  }) => {
    await app.launch({ fakes: AI_FAKES });
    await page.getByTestId('ai-label').waitFor();
    await page.getByTestId('open-air').click();
    await app.pressDevControls(`dev-api-${apiMode}`);

    await page.getByTestId('explain-air').click();
    await expect(page.getByTestId('ai-failure')).toContainText(cause);
    await expect(page.getByTestId('explain-air-caption')).toHaveText('3 of 3 left');

    await app.pressDevControls('dev-api-live');
    await page.getByTestId('ai-failure').getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByTestId('explain-air-caption')).toHaveText('2 of 3 left');
  });
}

test('a full premium flow sends nothing personal, and nothing for AI before consent', async ({
  app,
  page,
  baseURL,
}) => {
  const requests = captureRequests(page, baseURL);
  await app.launch();

  await test.step('check in with a note and symptoms', async () => {
    await page.getByTestId('check-in-rough').click();
    await page.getByTestId('check-in-note').click();
    await page.getByTestId('symptom-throat').click();
    await page.getByTestId('symptom-eyes').click();
    await page.getByTestId('note-input').fill(NOTE);
    await page.getByTestId('check-in-sheet').getByRole('button', { name: 'Save' }).click();
  });

  await test.step('purchase and read the consent sheet', async () => {
    await page.getByTestId('morning-reading-upgrade').click();
    await page.getByTestId('upgrade-purchase').click();
    await page.getByTestId('upgrade-done').click();
    await page.getByTestId('morning-reading-consent').click();
    await page.getByTestId('ai-summary-toggle').waitFor();
    expect(listAiPaths(requests)).toEqual([]);
  });

  async function requestExplanation(expectedCounter: string) {
    await page.getByTestId('open-air').click();
    await page.getByTestId('explain-air').click();
    await page.getByText(expectedCounter).waitFor();
    await page.goBack();
  }

  await test.step('agree, then get a reading and an explanation', async () => {
    await page.getByTestId('ai-consent-agree').click();
    await page.getByTestId('ai-label').waitFor();
    await requestExplanation('2 of 3 left');
  });

  await test.step('connect health, agree again and get an explanation', async () => {
    await page.getByTestId('tab-insights').click();
    await page.getByTestId('health-connect').click();
    await expect(page.getByTestId('ai-summary')).toContainText('Resting heart rate');
    await page.getByTestId('ai-consent-agree').click();
    await page.getByTestId('tab-today').click();
    await requestExplanation('1 of 3 left');
  });

  const [conditionsRequest, ...aiRequests] = requests;
  expect(requests.map(getPath)).toEqual([
    '/v1/conditions',
    '/v1/ai/reading',
    '/v1/ai/explain',
    '/v1/ai/explain',
  ]);
  expect(conditionsRequest?.url()).toMatch(/\?lat=30\.27&lon=-97\.74&tz=America%2FChicago$/);
  expect(aiRequests.map((request) => 'health' in request.postDataJSON())).toEqual([
    false,
    false,
    true,
  ]);

  for (const request of aiRequests) {
    expect(new URL(request.url()).search).toBe('');
    expect(request.postData()).not.toMatch(/30\.27|97\.74|"(lat|lon|id)\w*"/);
    // A name, note, symptom or identifier would be one more string.
    expect(new Set(listStrings(request.postDataJSON()))).toEqual(
      new Set(['grass', 'tree', 'weed', 'D']),
    );
  }
  for (const request of requests) {
    const headerNames = Object.keys(await request.allHeaders());
    const standardHeader = /^(accept|content-|sec-|(connection|host|origin|referer|user-agent)$)/;
    expect(headerNames.filter((name) => !standardHeader.test(name))).toEqual([]);
  }
});
