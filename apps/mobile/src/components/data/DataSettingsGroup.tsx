export function DataSettingsGroup() {
  return null;
}
