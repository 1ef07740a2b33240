import { DAY_MS } from '@catkin/core/dates';
import { TEST_NOW_MS } from '@catkin/core/testing';
import type { AppIntentInvocation } from 'expo-app-intents';

import { createTestApp } from '../../../../test/create-test-app';
import { listCheckIns } from '../../../db/journal/check-ins';
import { importQueuedCheckIns } from '../../../services/widgets/import-queued-check-ins';
import { voiceAssistant } from './voice-assistant.ios';

let mockInvocations: AppIntentInvocation[] = [];

jest.mock('expo-app-intents', () => ({
  getPendingInvocationsAsync: async () => mockInvocations,
  removePendingInvocationAsync: async (id: string) => {
    mockInvocations = mockInvocations.filter((invocation) => invocation.id !== id);
  },
}));

test('an invocation becomes a voice check-in on the date of createdAt', async () => {
  const { app } = await createTestApp({ services: { voice: voiceAssistant } });
  const createdAt = TEST_NOW_MS - DAY_MS + 0.25;
  mockInvocations = [{ id: 'a', name: 'checkIn', params: { feeling: 'okay' }, createdAt }];

  await importQueuedCheckIns(app);

  expect(await app.database.read(listCheckIns)).toMatchObject([
    { localDate: '2027-04-12', feeling: 'okay', source: 'voice' },
  ]);
  expect(mockInvocations).toEqual([]);
});

test('an invocation with another name or an unknown feeling is not a check-in', async () => {
  mockInvocations = [
    { id: 'a', name: 'other', params: { feeling: 'okay' }, createdAt: TEST_NOW_MS },
    { id: 'b', name: 'checkIn', params: { feeling: 'great' }, createdAt: TEST_NOW_MS },
  ];

  expect(await voiceAssistant.listQueuedCheckIns()).toEqual([]);
});
