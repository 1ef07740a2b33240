export function HealthSettingsGroup() {
  return null;
}
