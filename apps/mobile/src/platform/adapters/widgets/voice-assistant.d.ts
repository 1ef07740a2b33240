import type { VoiceAssistant } from '../../voice-assistant';

export const voiceAssistant: VoiceAssistant;
