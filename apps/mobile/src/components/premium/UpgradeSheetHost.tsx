export function UpgradeSheetHost() {
  return null;
}
