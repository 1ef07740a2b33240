import { DAY_MS, HOUR_MS } from '@catkin/core/dates';
import { buildCachedConditions } from '@catkin/core/testing';
import { AppRegistry, NativeModules } from 'react-native';

import { createTestApp } from '../../../../test/create-test-app';
import { collectValues } from '../../../../test/view-tree';
import { PALETTES } from '../../../constants/colors';
import { listCheckIns } from '../../../db/journal/check-ins';
import { createAppContext } from '../../../services/app-context';
import { registerWidgetHandlers } from '../../../services/widgets/register-widget-handlers';
import { updateWidgets } from '../../../services/widgets/update-widgets';
import { WIDGET_NAMES } from '../../../widgets/widget-definitions';

const LARGE_WIDGET = { widgetName: WIDGET_NAMES.large, widgetId: 1, width: 320, height: 300 };
const SMALL_WIDGET = { widgetName: WIDGET_NAMES.small, widgetId: 2, width: 160, height: 160 };

const drawnTrees = new Map<string, { light: unknown; dark: unknown }>();

// The library reads its native module when it loads.
NativeModules.AndroidWidget = {
  getWidgetInfo: async (name: string) =>
    [LARGE_WIDGET, SMALL_WIDGET].filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (trees: { light: unknown; dark: unknown }, name: string) =>
    drawnTrees.set(name, trees),
};
const { widgetHost } = require('./widget-host.android');

beforeEach(() => drawnTrees.clear());
afterEach(() => jest.restoreAllMocks());

/** A process that Android started for a widget event: it has loaded no settings. */
async function startHeadlessApp(options: Parameters<typeof createTestApp>[0] = {}) {
  const services = { ...options.services, widgets: widgetHost };
  const { app: previousApp, fakes } = await createTestApp({ ...options, services });
  const app = createAppContext(previousApp);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetHandlers(app);
  const runTask = registerTask.mock.calls[0][1]();

  const drawWidget = (widget: object) => runTask({ ...widget, widgetAction: 'WIDGET_UPDATE' });

  /** Sends the click data of the drawn button whose label is `label`. */
  async function pressButton(label: string) {
    await drawWidget(LARGE_WIDGET);
    const button = collectValues(drawnTrees.get(WIDGET_NAMES.large)?.light, 'props').find(
      (props) => collectValues(props, 'accessibilityLabel')[0] === `Check in as ${label}`,
    );
    await runTask({
      ...LARGE_WIDGET,
      widgetAction: 'WIDGET_CLICK',
      clickAction: collectValues(button, 'clickAction')[0],
      clickActionData: JSON.stringify(collectValues(button, 'clickActionData')[0]),
    });
  }

  return { app, fakes, drawWidget, pressButton };
}

function readText(name: string): string {
  return collectValues(drawnTrees.get(name)?.light, 'text').join(' | ');
}

test('acceptance 3: Rough through the Android task handler gives a widget check-in', async () => {
  const { app, pressButton } = await startHeadlessApp();

  await pressButton('Rough');

  expect(await app.database.read(listCheckIns)).toMatchObject([
    { localDate: '2027-04-13', feeling: 'rough', source: 'widget' },
  ]);
  expect(readText(WIDGET_NAMES.large)).toContain('Checked in');
});

test('the image shows neither the city nor which feeling was logged', async () => {
  const { pressButton, fakes } = await startHeadlessApp();
  await pressButton('Rough');
  const roughImage = JSON.stringify([...drawnTrees]);

  fakes.clock.advanceBy(1);
  await pressButton('Good');

  expect(JSON.stringify([...drawnTrees])).toBe(roughImage);
  expect(roughImage).not.toContain('Austin');
});

test('a tap that cannot be stored says so', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const openSqlite = () => Promise.reject(new Error('disk is full'));
  const { pressButton } = await startHeadlessApp({ services: { openSqlite } });

  await pressButton('Rough');

  expect(readText(WIDGET_NAMES.large)).toContain("Couldn't save");
});

test('the periodic update after midnight shows the new date without a check-in', async () => {
  const cached = buildCachedConditions({ upi: [{ grass: 4 }, { grass: 1 }] });
  const { fakes, drawWidget, pressButton } = await startHeadlessApp({ cached });
  await pressButton('Rough');

  fakes.clock.advanceBy(14 * HOUR_MS);
  await drawWidget(LARGE_WIDGET);

  expect(readText(WIDGET_NAMES.large)).toMatch(/^Wed, Apr 14.*\bB\b.*Grass 1.*How do you feel/);
});

describe.each([SMALL_WIDGET, LARGE_WIDGET])('$widgetName', (widget) => {
  test('is redrawn by updateWidgets with the date, the grade and the top pollen', async () => {
    const { app } = await createTestApp({ services: { widgets: widgetHost } });

    await updateWidgets(app);

    expect(readText(widget.widgetName)).toMatch(/^Tue, Apr 13.*\bD\b.*Grass 4 High/);
  });

  test('has a dark image', async () => {
    const { drawWidget } = await startHeadlessApp();

    await drawWidget(widget);

    const backgrounds = collectValues(drawnTrees.get(widget.widgetName)?.dark, 'backgroundColor');
    expect(backgrounds[0]).toBe(PALETTES.dark.tones.high.tint);
  });

  test('shows the AQI beside the letter from 101', async () => {
    const { drawWidget } = await startHeadlessApp({
      cached: buildCachedConditions({ aqi: 180, upi: {} }),
    });

    await drawWidget(widget);

    expect(readText(widget.widgetName)).toContain('B | AQI 180');
  });

  test('shows no letter once the conditions are stale', async () => {
    const { drawWidget, fakes } = await startHeadlessApp();
    fakes.clock.advanceBy(2 * DAY_MS);

    await drawWidget(widget);

    expect(readText(widget.widgetName)).toMatch(/–.*Tap to refresh \| Last reading Apr 13/);
  });

  test('asks for setup and has no buttons before onboarding', async () => {
    const { drawWidget } = await startHeadlessApp({ settings: { onboarded: false } });

    await drawWidget(widget);

    expect(readText(widget.widgetName)).toMatch(/Set up Catkin \| Tap to get started$/);
  });
});
