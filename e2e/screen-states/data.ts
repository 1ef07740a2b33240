import type { ScreenStates } from './screen-state';

export const DATA_STATES: ScreenStates = {};
