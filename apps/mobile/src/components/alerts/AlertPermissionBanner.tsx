export function AlertPermissionBanner() {
  return null;
}
