import { buildWidgetRuntime, RUNTIME_BUILD_TIMEOUT_MS } from '../../../test/ios-widget-runtime';
import { LIVE_STATUS_CONTENT } from '../../../test/live-status-content';
import { collectValues } from '../../../test/view-tree';
import { buildLiveActivityProps } from './live-activity-props';
import { PollenLiveActivity } from './PollenLiveActivity';

let runtime: Awaited<ReturnType<typeof buildWidgetRuntime>>;

beforeAll(async () => {
  runtime = await buildWidgetRuntime();
}, RUNTIME_BUILD_TIMEOUT_MS);

/** The texts of each section. Babel has replaced `PollenLiveActivity` with its serialized source. */
function renderSectionTexts(isStale: boolean): Record<string, unknown[]> {
  const props = buildLiveActivityProps(LIVE_STATUS_CONTENT);
  const sections = runtime.render(String(PollenLiveActivity), props, { isStale }) as object;
  return Object.fromEntries(
    Object.entries(sections).map(([name, tree]) => [name, collectValues(tree, 'text')]),
  );
}

test('the lock screen and the Dynamic Island show the grade and top pollen', () => {
  const summary = ['D', 'D · Grass 4 High', 'Best time 7–9 AM', 'Austin · Tuesday, April 13'];

  expect(renderSectionTexts(false)).toEqual({
    banner: summary,
    compactLeading: ['D'],
    compactTrailing: ['Grass 4'],
    minimal: ['D'],
    expandedBottom: summary,
  });
});

test("past its stale date, no section shows the earlier day's grade", () => {
  const texts = Object.values(renderSectionTexts(true)).flat();

  expect(texts).toContain("Tuesday's pollen status has ended");
  expect(texts.join(' ')).not.toMatch(/\bD\b|Grass/);
});
