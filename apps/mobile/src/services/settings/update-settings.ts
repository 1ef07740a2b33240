import type { Settings } from '@catkin/core/settings';

import { storedSettings } from '../../db/stored-settings';
import type { AppContext } from '../app-context';
import { reportFailure } from '../snackbar';

type SettingsChange = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

/** Stores the change, then applies it. When the write fails, it rejects and nothing changes. */
export function saveSettings(app: AppContext, change: SettingsChange): Promise<void> {
  return app.queues.settings(async () => {
    const current = app.stores.settings.getState();
    const settings = { ...current, ...(typeof change === 'function' ? change(current) : change) };
    await storedSettings.write(app.keyValueStorage, settings);
    app.stores.settings.setState(settings);
  });
}

/** `saveSettings` for a control: a failure is shown to the user and resolves to false. */
export function updateSettings(app: AppContext, change: SettingsChange): Promise<boolean> {
  return reportFailure(
    app,
    saveSettings(app, change),
    "Couldn't save that setting. Your phone may be out of space.",
  );
}
