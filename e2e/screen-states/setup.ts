import type { ScreenStates } from './screen-state';

export const SETUP_STATES: ScreenStates = {};
