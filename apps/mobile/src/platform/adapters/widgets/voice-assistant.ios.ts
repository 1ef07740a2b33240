import { FEELINGS } from '@catkin/core/journal';
import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
} from 'expo-app-intents';
import { File, Paths } from 'expo-file-system';

import type { VoiceAssistant } from '../../voice-assistant';

/** Both names are shared with the Swift sources in app-intents/. */
const ANSWERS_FILE_NAME = 'voice-answers.json';
const CHECK_IN_INTENT_NAME = 'checkIn';

export const voiceAssistant: VoiceAssistant = {
  addCheckInListener: (listener) => void addAppIntentListener(listener),

  async setAnswers(answers) {
    await new File(Paths.document, ANSWERS_FILE_NAME).write(JSON.stringify(answers));
  },

  async listQueuedCheckIns() {
    const invocations = await getPendingInvocationsAsync();
    return invocations.flatMap(({ id, name, params, createdAt }) => {
      const feeling = FEELINGS.find((candidate) => candidate === params.feeling);
      const isCheckIn = name === CHECK_IN_INTENT_NAME && feeling !== undefined;
      return isCheckIn ? [{ id, feeling, tappedAtMs: Math.floor(createdAt) }] : [];
    });
  },

  async removeQueuedCheckIns(ids) {
    for (const id of ids) await removePendingInvocationAsync(id);
  },
};
