import type { ScreenStates } from './screen-state';

export const TODAY_STATES: ScreenStates = {
  today: async (app, page) => {
    await app.launch();
    await page.getByTestId('tab-today').waitFor();
  },
};
