import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { PROJECT_DIRECTORY } from '../example-environment';
import { listMatches, setUpPrebuild } from './run-expo';

const APP_GROUP = 'group.app.catkin.mobile';

const readProjectFile = setUpPrebuild('ios');

function listKeys(plist: string): string[] {
  return listMatches(plist, /<key>(.+?)<\/key>/g);
}

function readArray(plist: string, key: string): string[] {
  const [array] = listMatches(plist, new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'));
  return listMatches(array, /<string>(.+?)<\/string>/g);
}

test('the app has only the HealthKit and app group entitlements', async () => {
  expect(listKeys(await readProjectFile('Catkin/Catkin.entitlements'))).toEqual([
    'com.apple.developer.healthkit',
    'com.apple.security.application-groups',
  ]);
});

test.each(['Catkin', 'ExpoWidgetsTarget'])('%s is in the shared app group', async (target) => {
  const entitlements = await readProjectFile(`${target}/${target}.entitlements`);

  expect(readArray(entitlements, 'com.apple.security.application-groups')).toEqual([APP_GROUP]);
});

test('the backup exclusion reads the Info.plist key that names the app group', async () => {
  const sourcePath = 'modules/backup-exclusion/ios/BackupExclusionModule.swift';
  const source = readFileSync(join(PROJECT_DIRECTORY, sourcePath), 'utf8');
  const [key] = listMatches(source, /forInfoDictionaryKey: "(.+?)"/g);

  const infoPlist = await readProjectFile('Catkin/Info.plist');

  const pattern = new RegExp(`<key>${key}</key>\\s*<string>(.+?)</string>`, 'g');
  expect(listMatches(infoPlist, pattern)).toEqual([APP_GROUP]);
});

test('the app asks only to read health data and for location while in use', async () => {
  const keys = listKeys(await readProjectFile('Catkin/Info.plist'));

  expect(keys.filter((key) => key.includes('UsageDescription'))).toEqual([
    'NSHealthShareUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('the only background mode is processing, for the background task', async () => {
  const infoPlist = await readProjectFile('Catkin/Info.plist');

  expect(readArray(infoPlist, 'UIBackgroundModes')).toEqual(['processing']);
  expect(readArray(infoPlist, 'BGTaskSchedulerPermittedIdentifiers')).toHaveLength(1);
});

test('the app handles the catkin scheme', async () => {
  const infoPlist = await readProjectFile('Catkin/Info.plist');

  expect(readArray(infoPlist, 'CFBundleURLSchemes')).toContain('catkin');
});

test.each([
  ['HomeWidget', '.systemSmall, .systemLarge'],
  ['LockScreenWidget', '.accessoryCircular, .accessoryRectangular, .accessoryInline'],
])('%s supports %s', async (name, families) => {
  expect(await readProjectFile(`ExpoWidgetsTarget/${name}.swift`)).toContain(
    `.supportedFamilies([${families}])`,
  );
});

test('the app and the extension support Live Activities', async () => {
  expect(await readProjectFile('Catkin/Info.plist')).toMatch(
    /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/,
  );
  expect(await readProjectFile('ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
});

test('the project compiles the intents', async () => {
  expect(await readProjectFile('Catkin.xcodeproj/project.pbxproj')).toContain(
    'path = ../app-intents;',
  );
});

test('the deployment target is iOS 17', async () => {
  const properties = JSON.parse(await readProjectFile('Podfile.properties.json'));

  expect(properties['ios.deploymentTarget']).toBe('17.0');
});
