import type { ScreenStates } from './screen-state';

export const WIDGETS_STATES: ScreenStates = {};
