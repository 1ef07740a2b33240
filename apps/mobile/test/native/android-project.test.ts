import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FEELINGS } from '@catkin/core/journal';
import { beforeAll, expect, test } from 'vitest';

import { listAndroidProjectDirectories } from './autolinking';
import { COMMAND_TIMEOUT_MS, listMatches, setUpPrebuild } from './run-expo';

const readProjectFile = setUpPrebuild('android');
const readResource = (path: string) => readProjectFile(`app/src/main/res/${path}.xml`);

let manifest: string;
/** Gradle merges these into the app's manifest. Maven dependencies are not among them. */
let libraryManifests: string;

beforeAll(async () => {
  manifest = await readProjectFile('app/src/main/AndroidManifest.xml');
  const directories = await listAndroidProjectDirectories();
  libraryManifests = globSync(directories.map((path) => join(path, 'src/main/AndroidManifest.xml')))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}, COMMAND_TIMEOUT_MS);

test('the app and its libraries request only the permissions in use', () => {
  const declared = listMatches(
    manifest + libraryManifests,
    /<uses-permission\s+android:name="(.+?)"/g,
  );
  const removed = listMatches(manifest, /android:name="(\S+)"[^>]*tools:node="remove"/g);

  const requested = new Set(declared.filter((name) => !removed.includes(name)));

  expect([...requested].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'health.READ_HEART_RATE_VARIABILITY',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_SLEEP',
  ]);
});

test('the manifest turns backup off and names the extraction rules', () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
  const rules = await readResource('xml/data_extraction_rules');
  const [body] = listMatches(rules, new RegExp(`<${section}>(.*)</${section}>`, 'gs'));

  expect(listMatches(body, /<exclude domain="(\w+)" path="\."/g)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test.each(['SmallWidget', 'LargeWidget'])('%s is redrawn every 30 minutes', async (name) => {
  expect(manifest).toContain(`<receiver android:name=".widget.${name}" android:exported="false"`);
  expect(await readResource(`xml/widgetprovider_${name.toLowerCase()}`)).toContain(
    'android:updatePeriodMillis="1800000"',
  );
});

test('the shortcuts open Today and the confirmation of each feeling', async () => {
  const shortcuts = await readResource('xml/shortcuts');

  expect(manifest).toContain('"android.app.shortcuts" android:resource="@xml/shortcuts"');
  expect(listMatches(shortcuts, /<shortcut .*?android:data="(.+?)"/gs)).toEqual([
    'catkin:///',
    ...FEELINGS.map((feeling) => `catkin:///check-in?feeling=${feeling}`),
  ]);
});

test('each shortcut is an App Action with a label that exists', async () => {
  const shortcuts = await readResource('xml/shortcuts');
  const stringNames = listMatches(await readResource('values/strings'), /<string name="(\w+)"/g);

  const labels = listMatches(shortcuts, /android:key="feature" android:value="@string\/(\w+)"/g);

  expect(shortcuts).toContain('<capability android:name="actions.intent.OPEN_APP_FEATURE">');
  expect(labels).toHaveLength(4);
  expect(stringNames).toEqual(expect.arrayContaining(labels));
});

test('Health Connect is visible to the app and can open its privacy policy', () => {
  expect(libraryManifests).toContain('<package android:name="com.google.android.apps.healthdata"');
  expect(libraryManifests).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
  expect(libraryManifests).toContain('android.intent.action.VIEW_PERMISSION_USAGE');
});

test('folding neither letterboxes nor restarts the activity', () => {
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toMatch(/android:configChanges="[^"]*smallestScreenSize/);
});

test('the minimum SDK is 26', async () => {
  expect(await readProjectFile('gradle.properties')).toContain('android.minSdkVersion=26');
});
