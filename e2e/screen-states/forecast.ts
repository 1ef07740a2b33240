import type { LaunchOptions } from '../fixtures/app-driver';
import { openState, type ScreenStates } from './screen-state';

const GRASS_AND_OAK: LaunchOptions = { settings: { allergens: ['grass', 'oak'] } };
const STALE: LaunchOptions = { fakes: { network: { apiMode: 'stale' } } };
const SLOW: LaunchOptions = { fakes: { network: { apiMode: 'slow' } } };
const OFFLINE: LaunchOptions = { fakes: { network: { isOnline: false } } };

export const FORECAST_STATES: ScreenStates = {
  pollen: openState(
    { path: '/pollen', settings: { allergens: ['grass', 'oak', 'hazel'] } },
    'pollen-levels',
  ),
  'pollen-stale': openState({ path: '/pollen', ...STALE }, 'pollen-levels', 'foods-toggle'),
  'pollen-not-covered': openState({ path: '/pollen', city: 'reykjavik' }, 'pollen-missing'),
  'pollen-loading': openState({ path: '/pollen', ...SLOW }, 'pollen-screen'),
  air: openState({ path: '/air', city: 'newYork' }, 'aqi-hero'),
  'air-smoke': openState({ path: '/air', city: 'sacramento' }, 'aqi-hero'),
  'air-stale': openState({ path: '/air', ...STALE }, 'aqi-hero'),
  'air-unavailable': openState({ path: '/air', city: 'denver' }, 'air-missing'),
  'air-loading': openState({ path: '/air', ...SLOW }, 'air-screen'),
  forecast: openState({ path: '/forecast', ...GRASS_AND_OAK }, 'map-user-state'),
  'forecast-day': openState(
    { path: '/forecast', city: 'atlanta', ...GRASS_AND_OAK },
    'map-user-state',
    'outlook-day-2027-04-13',
  ),
  'forecast-loading': openState({ path: '/forecast', ...SLOW }, 'forecast-screen'),
  'forecast-stale': openState({ path: '/forecast', ...STALE }, 'map-user-state'),
  'forecast-not-covered': openState({ path: '/forecast', city: 'reykjavik' }, 'map-list-open'),
  'forecast-offline': openState({ path: '/forecast', ...OFFLINE }, 'map-user-state'),
  'forecast-map-list': openState({ path: '/forecast' }, 'map-list', 'map-list-open'),
  'share-sheet': openState({}, 'share-sheet', 'share-open'),
};
