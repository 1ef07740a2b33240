import { AxeBuilder } from '@axe-core/playwright';

import {
  doubleTextSize,
  findClippedTexts,
  VIEWPORTS,
  waitForAnimations,
} from './fixtures/page-layout';
import { expect, test } from './fixtures/test';
import { SCREEN_STATES } from './screen-states';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const [name, openState] of SCREEN_STATES) {
  test(`${name} has no axe violation`, async ({ app, page }) => {
    await openState(app, page);
    await waitForAnimations(page);

    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .exclude('[data-testid="dev-panel-open"]')
      .analyze();

    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
  });
}

test.describe(() => {
  test.use({ fontScale: 2, viewport: VIEWPORTS.small });

  for (const [name, openState] of SCREEN_STATES) {
    test(`${name} clips no text at 320 wide with 200% text`, async ({ app, page }) => {
      await openState(app, page);
      await doubleTextSize(page);

      expect(await findClippedTexts(page)).toEqual([]);
    });
  }
});
