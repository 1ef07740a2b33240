export function AlertTapHandler() {
  return null;
}
