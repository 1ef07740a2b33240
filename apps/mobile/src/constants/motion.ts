export const DURATIONS_MS = { fast: 120, medium: 200, slow: 320 } as const;
