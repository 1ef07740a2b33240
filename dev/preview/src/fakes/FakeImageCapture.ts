export function createFakeImageCapture() {
  return {};
}
