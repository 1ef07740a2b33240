import type { VoiceAssistant } from '../../voice-assistant';

/** App Actions open the links in shortcuts.xml, so the app gives no answers and has no queue. */
export const voiceAssistant: VoiceAssistant = {
  addCheckInListener: () => undefined,
  setAnswers: async () => undefined,
  listQueuedCheckIns: async () => [],
  removeQueuedCheckIns: async () => undefined,
};
