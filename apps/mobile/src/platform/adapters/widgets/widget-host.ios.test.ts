import { DAY_MS, HOUR_MS, MINUTE_MS } from '@catkin/core/dates';
import { buildCachedConditions, TEST_NOW_MS } from '@catkin/core/testing';

import { createTestApp } from '../../../../test/create-test-app';
import {
  buildEmbeddedWidgets,
  buildWidgetRuntime,
  RUNTIME_BUILD_TIMEOUT_MS,
} from '../../../../test/ios-widget-runtime';
import { collectValues } from '../../../../test/view-tree';
import { PALETTES } from '../../../constants/colors';
import { listCheckIns } from '../../../db/journal/check-ins';
import { clearWidgets } from '../../../services/widgets/clear-widgets';
import { importQueuedCheckIns } from '../../../services/widgets/import-queued-check-ins';
import { updateWidgets } from '../../../services/widgets/update-widgets';
import { IOS_WIDGETS, WIDGET_NAMES } from '../../../widgets/widget-definitions';
import { widgetHost } from './widget-host.ios';

type Timeline = { date: Date; props: object }[];

/** Stands in for the app group's UserDefaults. */
const mockTimelines = new Map<string, Timeline>();

jest.mock('expo-widgets', () => ({
  createWidget: (name: string) => ({
    getTimeline: async () => mockTimelines.get(name) ?? [],
    updateTimeline: (timeline: Timeline) => mockTimelines.set(name, timeline),
  }),
}));

const FAMILIES = IOS_WIDGETS.flatMap(({ ios }) => ios.supportedFamilies);
const ENVIRONMENT = { colorScheme: 'light', widgetRenderingMode: 'fullColor' };

let runtime: Awaited<ReturnType<typeof buildWidgetRuntime>>;
let embeddedWidgets: Awaited<ReturnType<typeof buildEmbeddedWidgets>>;

beforeAll(async () => {
  runtime = await buildWidgetRuntime();
  embeddedWidgets = await buildEmbeddedWidgets();
}, RUNTIME_BUILD_TIMEOUT_MS);

beforeEach(() => mockTimelines.clear());

async function createAppWithWidgets(options: Parameters<typeof createTestApp>[0] = {}) {
  const { app } = await createTestApp({ ...options, services: { widgets: widgetHost } });
  await updateWidgets(app);
  return app;
}

function findEntry(name: string, atMs: number) {
  return mockTimelines.get(name)?.findLast(({ date }) => date.getTime() <= atMs);
}

function renderWidget(widgetFamily: string, { atMs = TEST_NOW_MS, environment = {} } = {}) {
  const name = widgetFamily.startsWith('system') ? WIDGET_NAMES.home : WIDGET_NAMES.lockScreen;
  const { layout, initialProps } = embeddedWidgets[name];
  const props = findEntry(name, atMs)?.props ?? initialProps;
  return runtime.render(layout, props, { ...ENVIRONMENT, widgetFamily, ...environment });
}

function readText(...args: Parameters<typeof renderWidget>): string {
  return collectValues(renderWidget(...args), 'text').join(' | ');
}

/** Does what the extension's WidgetUserInteraction intent does. */
function pressButton(target: string, atMs: number): void {
  const entry = findEntry(WIDGET_NAMES.home, atMs);
  if (!entry) throw new Error(`the timeline has no entry at atMs=${atMs}`);
  runtime.setNow(atMs);
  const environment = { ...ENVIRONMENT, widgetFamily: 'systemLarge', target };
  const { layout } = embeddedWidgets[WIDGET_NAMES.home];
  entry.props = { ...entry.props, ...runtime.press(layout, entry.props, environment) };
}

test('acceptance 3: Rough in the iOS widget runtime gives a widget check-in', async () => {
  const app = await createAppWithWidgets();

  pressButton('rough', TEST_NOW_MS);
  await importQueuedCheckIns(app);

  expect(await app.database.read(listCheckIns)).toMatchObject([
    { localDate: '2027-04-13', feeling: 'rough', source: 'widget' },
  ]);
  expect(await widgetHost.listQueuedCheckIns()).toEqual([]);
});

test('a tap shows at once, before the app has run', async () => {
  await createAppWithWidgets();

  pressButton('okay', TEST_NOW_MS);

  expect(readText('systemLarge')).toContain('Checked in today');
});

test('taps in several entries survive a new timeline', async () => {
  const app = await createAppWithWidgets();
  pressButton('good', TEST_NOW_MS);
  pressButton('okay', TEST_NOW_MS + MINUTE_MS);
  pressButton('rough', TEST_NOW_MS + 2 * DAY_MS);

  await updateWidgets(app);

  const taps = await widgetHost.listQueuedCheckIns();
  expect(taps.map(({ feeling }) => feeling)).toEqual(['good', 'okay', 'rough']);
});

test('a tap made during an import stays queued', async () => {
  await createAppWithWidgets();
  pressButton('good', TEST_NOW_MS);
  const importedTaps = await widgetHost.listQueuedCheckIns();
  pressButton('rough', TEST_NOW_MS + 1);

  await widgetHost.removeQueuedCheckIns(importedTaps.map(({ id }) => id));

  expect(await widgetHost.listQueuedCheckIns()).toMatchObject([{ feeling: 'rough' }]);
});

test('clearWidgets leaves no place or tap in the stored timelines', async () => {
  const app = await createAppWithWidgets();
  pressButton('rough', TEST_NOW_MS);
  app.stores.settings.setState({ onboarded: false });

  await clearWidgets(app);

  expect(JSON.stringify([...mockTimelines.values()])).not.toMatch(/Austin|Grass|tappedAtMs/);
});

test('the large widget adds the best time, the trend and the buttons', async () => {
  await createAppWithWidgets({
    cached: buildCachedConditions({ upi: [{ grass: 4 }, { grass: 5 }] }),
  });

  expect(readText('systemLarge')).toMatch(/10 AM–12 PM.*↑ Higher.*Good \| Okay \| Rough/);
});

test.each([
  ['light mode', {}, PALETTES.light],
  ['dark mode', { colorScheme: 'dark' }, PALETTES.dark],
  ['StandBy', { showsContainerBackground: false }, PALETTES.dark],
])('the small widget has the colors of %s', async (_, environment, palette) => {
  await createAppWithWidgets();

  const tree = renderWidget('systemSmall', { environment });

  expect(JSON.stringify(tree)).toContain(palette.tones.high.text);
});

describe.each(FAMILIES)('%s', (family) => {
  test('shows the grade and the top pollen', async () => {
    await createAppWithWidgets();

    expect(readText(family)).toMatch(/\bD\b.*Grass 4/);
  });

  test('shows the AQI beside the letter from 101', async () => {
    await createAppWithWidgets({ cached: buildCachedConditions({ aqi: 101, upi: {} }) });

    expect(readText(family)).toMatch(/\bA\b.*AQI 101/);
  });

  test('shows no letter once the conditions are stale', async () => {
    await createAppWithWidgets();

    const text = readText(family, { atMs: TEST_NOW_MS + 25 * HOUR_MS });

    expect(text).toMatch(/refresh/i);
    expect(text).not.toMatch(/\bD\b/);
  });

  test('asks for setup before the first launch', () => {
    expect(readText(family)).toContain('Set up');
  });
});
