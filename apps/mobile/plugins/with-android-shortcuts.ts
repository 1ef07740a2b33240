import {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { withXmlResource } from './with-xml-resource.ts';

const RESOURCE_NAME = 'shortcuts';
const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';

/** An assistant matches `label` in a request such as "Open rough check-in on Catkin". */
const SHORTCUTS = [
  { id: 'today', label: 'Today’s grade', url: 'catkin:///' },
  { id: 'good', label: 'Good check-in', url: 'catkin:///check-in?feeling=good' },
  { id: 'okay', label: 'Okay check-in', url: 'catkin:///check-in?feeling=okay' },
  { id: 'rough', label: 'Rough check-in', url: 'catkin:///check-in?feeling=rough' },
];

function buildIntent(packageName: string, url: string) {
  return {
    $: {
      'android:action': 'android.intent.action.VIEW',
      'android:targetPackage': packageName,
      'android:targetClass': `${packageName}.MainActivity`,
      'android:data': url,
    },
  };
}

function buildShortcutsXml(packageName: string) {
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      // The capability's own intent is the fallback for a request that matches no shortcut.
      capability: {
        $: { 'android:name': CAPABILITY },
        intent: buildIntent(packageName, 'catkin:///'),
      },
      shortcut: SHORTCUTS.map(({ id, url }) => ({
        $: {
          'android:shortcutId': id,
          'android:icon': '@mipmap/ic_launcher',
          'android:shortcutShortLabel': `@string/shortcut_${id}`,
        },
        intent: buildIntent(packageName, url),
        'capability-binding': {
          $: { 'android:key': CAPABILITY },
          'parameter-binding': {
            $: { 'android:key': 'feature', 'android:value': `@string/shortcut_${id}` },
          },
        },
      })),
    },
  };
}

const withShortcutLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const labels = SHORTCUTS.map(({ id, label }) =>
      AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${id}`, value: label }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(labels, modConfig.modResults);
    return modConfig;
  });

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const metadata = {
      $: { 'android:name': 'android.app.shortcuts', 'android:resource': `@xml/${RESOURCE_NAME}` },
    };
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    Object.assign(activity, { 'meta-data': [metadata] });
    return modConfig;
  });

/** Declares the launcher shortcuts, which are also the App Actions. */
const withAndroidShortcuts: ConfigPlugin = (config) => {
  const packageName = AndroidConfig.Package.getPackage(config);
  if (!packageName) throw new Error('withAndroidShortcuts requires android.package');
  return withPlugins(config, [
    [withXmlResource, { name: RESOURCE_NAME, xml: buildShortcutsXml(packageName) }],
    withShortcutLabels,
    withShortcutsMetadata,
  ]);
};

export default withAndroidShortcuts;
