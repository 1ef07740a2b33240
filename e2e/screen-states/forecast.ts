import type { ScreenStates } from './screen-state';

export const FORECAST_STATES: ScreenStates = {};
