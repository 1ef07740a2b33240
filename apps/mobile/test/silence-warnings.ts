/** Hides the warnings of failures that a test file causes on purpose. */
export function silenceWarnings(): void {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}
