export function SubscriptionSettingsGroup() {
  return null;
}
