import { DATA_STATES } from './data';
import { FORECAST_STATES } from './forecast';
import { INSIGHTS_STATES } from './insights';
import { JOURNAL_STATES } from './journal';
import { ONBOARDING_STATES } from './onboarding';
import { PREMIUM_STATES } from './premium';
import { SETTINGS_STATES } from './settings';
import { TODAY_STATES } from './today';
import { WIDGETS_STATES } from './widgets';

export const SCREEN_STATES = Object.entries({
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...FORECAST_STATES,
  ...SETTINGS_STATES,
  ...JOURNAL_STATES,
  ...DATA_STATES,
  ...PREMIUM_STATES,
  ...INSIGHTS_STATES,
  ...WIDGETS_STATES,
});
