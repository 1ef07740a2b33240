export type VoiceAssistant = object;
