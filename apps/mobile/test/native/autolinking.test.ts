import { globSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { PROJECT_DIRECTORY } from '../example-environment';
import { listAndroidProjectDirectories, runAutolinking } from './autolinking';
import { COMMAND_TIMEOUT_MS, listMatches } from './run-expo';

const MODULE_NAMES = readdirSync(join(PROJECT_DIRECTORY, 'modules'));

function readSources(pattern: string): string {
  const paths = globSync(join(PROJECT_DIRECTORY, pattern));
  return paths.map((path) => readFileSync(path, 'utf8')).join('\n');
}

function readModuleConfig(moduleName: string) {
  return JSON.parse(readSources(`modules/${moduleName}/expo-module.config.json`));
}

describe('autolinking', { timeout: COMMAND_TIMEOUT_MS }, () => {
  test.each(['apple', 'android'])(
    'finds the local modules and no duplicate on %s',
    async (platform) => {
      const modules = Object.values<{ name: string; duplicates: unknown[] }>(
        await runAutolinking('search', platform),
      );
      const expectedNames = MODULE_NAMES.filter((name) =>
        readModuleConfig(name).platforms.includes(platform),
      );

      expect(modules.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
      expect(modules.filter(({ duplicates }) => duplicates.length > 0)).toEqual([]);
    },
  );

  test('leaves the iOS-only libraries out of the Android app', async () => {
    const directories = (await listAndroidProjectDirectories()).join('\n');

    expect(directories).toContain('react-native-android-widget');
    expect(directories).not.toMatch(/expo-widgets|nitro-modules|healthkit/);
  });
});

describe.each(MODULE_NAMES)('the local module %s', (moduleName) => {
  const swift = readSources(`modules/${moduleName}/ios/**/*.swift`);
  const kotlin = readSources(`modules/${moduleName}/android/src/**/*.kt`);

  test('lists exactly the module classes that its sources declare', () => {
    const { apple, android } = readModuleConfig(moduleName);
    const [packageName] = listMatches(kotlin, /^package (\S+)/gm);
    const kotlinClasses = listMatches(kotlin, /class (\w+) :\s+Module\(\)/g);

    expect(apple?.modules ?? []).toEqual(listMatches(swift, /class (\w+): Module\b/g));
    expect(android?.modules ?? []).toEqual(kotlinClasses.map((name) => `${packageName}.${name}`));
  });
});

test('the native module names equal those that the TypeScript requires', () => {
  const nativeSources = readSources('modules/**/*.{swift,kt}');
  const typeScript = readSources('{modules,src/platform}/**/*.ts');

  const requiredNames = listMatches(typeScript, /requireNativeModule<\w+>\('(\w+)'\)/g);

  expect(new Set(requiredNames)).toEqual(new Set(listMatches(nativeSources, /\bName\("(\w+)"\)/g)));
});
