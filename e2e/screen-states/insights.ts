import type { ScreenStates } from './screen-state';

export const INSIGHTS_STATES: ScreenStates = {};
