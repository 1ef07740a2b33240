import { useStore } from 'zustand';

import { useApp } from '../../hooks/use-app';
import { useIsPremium } from '../../hooks/use-premium';
import { AiConsentSheet } from '../ai/AiConsentSheet';
import { UpgradeSheet } from './UpgradeSheet';

/** Mounts the upgrade sheet or the AI consent sheet, one at a time, above every screen. */
export function UpgradeSheetHost() {
  const { premium, ai } = useApp().stores;
  const isPremium = useIsPremium();
  const isUpgradeSheetOpen = useStore(premium, (state) => state.isUpgradeSheetOpen);
  const isConsentSheetOpen = useStore(ai, (state) => state.isConsentSheetOpen);
  if (isUpgradeSheetOpen) return <UpgradeSheet />;
  return isPremium && isConsentSheetOpen ? <AiConsentSheet /> : null;
}
