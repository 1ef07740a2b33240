export function createFakeLiveStatus() {
  return {};
}
