import type { ScreenStates } from './screen-state';

export const PREMIUM_STATES: ScreenStates = {};
