export function ShortcutSettingsGroup() {
  return null;
}
