import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { PALETTES } from './src/constants/colors.ts';
import { readBuildSettings } from './src/platform/build-settings.ts';
import { ANDROID_WIDGETS, IOS_WIDGETS } from './src/widgets/widget-definitions.ts';

// Expo sets NODE_ENV to production for release bundles, so a missing setting fails the build.
if (process.env.NODE_ENV === 'production') readBuildSettings();

const appId = process.env.APP_ID ?? 'app.catkin.mobile';
const { light, dark } = PALETTES;

const config: ExpoConfig = {
  name: 'Catkin',
  slug: 'catkin',
  version: packageJson.version,
  scheme: 'catkin',
  platforms: ['ios', 'android'],
  // A locked orientation would letterbox an unfolded phone.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '17.0',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light.page,
    },
    permissions: [
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_HEART_RATE_VARIABILITY',
      'android.permission.health.READ_RESTING_HEART_RATE',
    ],
    // The template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: light.page,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: dark.page },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Catkin rounds your location to about 1 km and uses it only to get local pollen, air and weather.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: light.accent,
        enableRemoteNotifications: false,
      },
    ],
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Catkin compares your sleep, heart rate variability and resting heart rate with your usual levels.',
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
    'expo-app-intents',
    './plugins/with-android-backup-rules.ts',
    './plugins/with-android-shortcuts.ts',
    './plugins/without-background-fetch.ts',
  ],
};

export default config;
