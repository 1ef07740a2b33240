export function createBrowserImageCapture() {
  return {};
}
