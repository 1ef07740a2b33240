import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FEELINGS } from '@catkin/core/journal';
import { expect, test } from 'vitest';

import { IOS_GUIDES } from '../../src/components/voice/shortcut-guides';
import { PROJECT_DIRECTORY } from '../example-environment';
import { listMatches } from './run-expo';

function readSource(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}

const adapter = readSource('src/platform/adapters/widgets/voice-assistant.ios.ts');
const checkInIntent = readSource('app-intents/CheckInIntent.swift');
const phrases = listMatches(readSource('app-intents/AppShortcuts.swift'), /^\s+"(.+)",$/gm);

test('the Swift feelings equal FEELINGS', () => {
  expect(checkInIntent).toContain(`case ${FEELINGS.join(', ')}\n`);
});

test('Swift dispatches the intent name that the adapter imports', () => {
  const [name] = listMatches(adapter, /CHECK_IN_INTENT_NAME = '(.+)'/g);

  expect(checkInIntent).toContain(`name: "${name}"`);
});

test('Swift reads the file that the adapter writes', () => {
  const [fileName] = listMatches(adapter, /ANSWERS_FILE_NAME = '(.+)'/g);

  expect(readSource('app-intents/VoiceAnswer.swift')).toContain(`path: "${fileName}"`);
});

test('every phrase contains the application name', () => {
  expect(phrases).not.toEqual([]);
  expect(phrases.filter((phrase) => !phrase.includes('\\(.applicationName)'))).toEqual([]);
});

test('Settings suggests only phrases that Siri knows', () => {
  const expected = phrases.map((phrase) =>
    phrase.replace('\\(.applicationName)', 'Catkin').replace('\\(\\.$feeling)', 'rough'),
  );
  const suggestions = IOS_GUIDES.filter(({ id }) => id === 'voice')
    .flatMap(({ sections }) => sections.flatMap(({ rows }) => rows))
    .map(({ title }) => title.replace(/[“”?]/g, '').replace('’', "'"));

  expect(suggestions).toHaveLength(3);
  expect(expected).toEqual(expect.arrayContaining(suggestions));
});
