import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager adds the `fetch` background mode, but the task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
