import type { ScreenStates } from './screen-state';

export const JOURNAL_STATES: ScreenStates = {};
