export function AiSettingsGroup() {
  return null;
}
