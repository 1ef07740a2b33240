import type { LaunchOptions } from '../fixtures/app-driver';
import { openState, type ScreenStates } from './screen-state';

const openToday = (options: LaunchOptions) => openState(options, 'grade-hero');
const openGradeSheet = (options: LaunchOptions) =>
  openState(options, 'grade-sheet', 'grade-explain');

export const TODAY_STATES: ScreenStates = {
  'today-high-pollen': openToday({ settings: { allergens: ['grass', 'oak'] } }),
  'today-clear': openToday({ city: 'seattle' }),
  'today-storm': openToday({ city: 'atlanta', settings: { allergens: ['oak', 'mugwort'] } }),
  'today-unhealthy-air': openToday({ city: 'sacramento' }),
  'today-no-coverage': openToday({ city: 'reykjavik' }),
  'today-source-missing': openToday({ city: 'denver' }),
  'today-loading': openState({ fakes: { network: { apiMode: 'slow' } } }, 'grade-loading'),
  'today-first-launch-offline': openState(
    { fakes: { network: { isOnline: false } } },
    'conditions-error',
  ),
  'today-stale': async (app, page) => {
    await app.launch();
    await app.waitForStoredConditions();
    await app.relaunch({ isOffline: true, time: '2027-04-14T17:10:00Z' });
    await page.getByTestId('conditions-banner').waitFor();
  },
  'today-grade-sheet': openGradeSheet({ city: 'atlanta', settings: { allergens: ['oak'] } }),
  'today-grade-sheet-incomplete': openGradeSheet({ city: 'denver' }),
  allergens: openState({ path: '/allergens' }, 'allergen-oak'),
  location: openState({ path: '/location' }, 'recent-city'),
  'location-no-match': async (app, page) => {
    await app.launch({ path: '/location' });
    await page.getByTestId('city-search').fill('Qqqq');
  },
};
