import type { AppContext } from '../app-context';

export function openUpgradeSheet(app: AppContext): void {
  app.stores.premium.setState({ isUpgradeSheetOpen: true });
}

export function closeUpgradeSheet(app: AppContext): void {
  app.stores.premium.setState({ isUpgradeSheetOpen: false });
}
