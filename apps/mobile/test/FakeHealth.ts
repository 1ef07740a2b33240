export function createFakeHealth() {
  return {};
}
