import type { Settings } from '@catkin/core/settings';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { seedJournal } from '../../../../dev/preview/src/sample-journal/seed-journal';
import { HealthSettingsGroup } from '../../src/components/insights/HealthSettingsGroup';
import { connectHealth } from '../../src/services/health/health-connection';
import { saveCheckIn } from '../../src/services/journal/check-ins';
import { createTestApp } from '../create-test-app';
import type { HealthMode } from '../FakeHealth';
import { grantPremium } from '../grant-premium';
import { renderComponent, renderRoute } from '../render-app';

interface InsightsOptions {
  dayCount?: number;
  isPremium?: boolean;
  healthMode?: HealthMode;
  settings?: Partial<Settings>;
}

async function createApp({
  dayCount = 10,
  isPremium = true,
  healthMode = 'granted',
  settings,
}: InsightsOptions = {}) {
  const testApp = await createTestApp({ settings });
  testApp.fakes.health.state.setState({ mode: healthMode });
  if (isPremium) await grantPremium(testApp);
  await seedJournal(testApp.app, dayCount);
  return testApp;
}

async function renderInsights(options?: InsightsOptions) {
  const testApp = await createApp(options);
  await renderRoute(testApp.app, '/insights');
  return testApp;
}

afterEach(() => jest.restoreAllMocks());

describe('limit and patterns', () => {
  test.each([true, false])(
    '10 check-ins show the progress when isPremium is %s',
    async (isPremium) => {
      await renderInsights({ isPremium });

      expect(await screen.findByTestId('insights-progress')).toHaveTextContent(
        /Not enough data yet.*4 more days.*10 of 14 check-ins/,
      );
    },
  );

  test('the progress follows a new check-in and explains one without pollen', async () => {
    const { app } = await renderInsights();

    await act(() => saveCheckIn(app, { feeling: 'good' }));
    await act(() => saveCheckIn(app, { feeling: 'good', localDate: '2027-01-05' }));

    expect(await screen.findByText(/1 check-in isn't counted/)).toBeOnTheScreen();
    expect(screen.getByText('11 of 14 check-ins')).toBeOnTheScreen();
  });

  test('a subscriber sees the limit with the counts behind it', async () => {
    await renderInsights({ dayCount: 90 });

    expect(await screen.findByTestId('personal-limit')).toHaveTextContent(
      /3Moderate.*13 of your 16 days/,
    );
    expect(
      screen.getByLabelText(/Rough days at each pollen level.*2 Low: 4 of 23/),
    ).toBeOnTheScreen();
  });

  test('a subscriber sees patterns with share and counts, also for unselected allergens', async () => {
    await renderInsights({ dayCount: 90 });

    const patterns = await screen.findByTestId('patterns');
    expect(patterns).toHaveTextContent(/Grass88% ·\s*29 of 33/);
    expect(patterns).toHaveTextContent(/Oak/);
  });

  test('enough check-ins without a qualifying level show the reason and the counts', async () => {
    await renderInsights({ dayCount: 90, settings: { allergens: ['ragweed'] } });

    expect(await screen.findByTestId('personal-limit')).toHaveTextContent(
      /Not enough data yetNo pollen level has 3 or more days.*of 90/,
    );
  });

  test('a free user with enough check-ins sees examples and no result', async () => {
    await renderInsights({ dayCount: 90, isPremium: false });

    expect(await screen.findByText('You have enough check-ins')).toBeOnTheScreen();
    expect(
      within(screen.getByTestId('insights-locked')).getByTestId('upgrade-open'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/13 of your 16 days/, { includeHiddenElements: true })).toBeNull();
  });

  test('a storage failure shows an error that Retry clears', async () => {
    const { app } = await createApp();
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const read = jest.spyOn(app.database, 'read').mockRejectedValue(new Error('disk I/O error'));
    await renderRoute(app, '/insights');
    const error = await screen.findByTestId('insights-error');
    read.mockRestore();

    await fireEvent.press(within(error).getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('10 of 14 check-ins')).toBeOnTheScreen();
  });
});

describe('body comparison', () => {
  async function pressConnect(healthMode: HealthMode) {
    const testApp = await renderInsights({ healthMode });
    await fireEvent.press(await screen.findByTestId('health-connect'));
    return testApp;
  }

  test('Connect shows each metric against its baseline', async () => {
    await pressConnect('granted');

    expect(await screen.findByTestId('health-comparison')).toHaveTextContent(
      /6 h 10 min.*Below usualUsually 7 h 20 min.*48 msUsualUsually 51 ms.*68 bpm.*Above usualUsually 60 bpm/,
    );
  });

  test('three earlier days show the progress toward a baseline', async () => {
    await pressConnect('recent');

    expect(await screen.findAllByText('Not enough data yet: 3 of 7 earlier days')).toHaveLength(3);
  });

  test('a metric without records shows no number', async () => {
    await pressConnect('partial');

    expect(await screen.findAllByText('No reading today')).toHaveLength(2);
  });

  test.each([
    ['denied', /shared no data/, 'Open'],
    ['missing', /missing or out of date/, 'Install'],
  ] as const)(
    'mode %s keeps the prompt and offers the health store',
    async (mode, text, action) => {
      const { fakes } = await pressConnect(mode);

      expect(await screen.findByTestId('health-problem')).toHaveTextContent(text);
      await fireEvent.press(screen.getByRole('button', { name: action }));

      expect(fakes.health.state.getState().settingsOpenCount).toBe(1);
      expect(screen.getByTestId('health-connect')).toBeEnabled();
    },
  );

  test('a phone without a health store gets no Connect button', async () => {
    await pressConnect('unsupported');

    expect(await screen.findByTestId('health-problem')).toHaveTextContent(
      /isn't available on this phone/,
    );
    expect(screen.queryByTestId('health-connect')).toBeNull();
  });

  test('a withdrawn permission brings back the prompt', async () => {
    await renderInsights({ healthMode: 'denied', settings: { healthConnected: true } });

    expect(await screen.findByTestId('health-problem')).toHaveTextContent(/shared no data/);
  });

  test('a failed read keeps the stored values and says so', async () => {
    const { app, fakes } = await createApp();
    await connectHealth(app);
    fakes.health.state.setState({ mode: 'failing' });
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);

    await renderRoute(app, '/insights');

    expect(await screen.findByTestId('health-problem')).toHaveTextContent(
      /Couldn't get your latest data/,
    );
    expect(screen.getByText('68 bpm')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a user whose subscription ended can disconnect', async () => {
    const { app } = await createApp({ isPremium: false, settings: { healthConnected: true } });
    await renderComponent(app, <HealthSettingsGroup />);

    await fireEvent(screen.getByTestId('health-switch'), 'valueChange', false);

    expect(await screen.findByText('Compare sleep and heart rate with Premium')).toBeOnTheScreen();
  });

  test('a denial leaves health disconnected and gives the reason', async () => {
    const { app } = await createApp({ healthMode: 'denied' });
    await renderComponent(app, <HealthSettingsGroup />);

    await fireEvent(screen.getByTestId('health-switch'), 'valueChange', true);

    expect(await screen.findByTestId('health-problem')).toHaveTextContent(/shared no data/);
    expect(app.stores.settings.getState().healthConnected).toBe(false);
  });
});
