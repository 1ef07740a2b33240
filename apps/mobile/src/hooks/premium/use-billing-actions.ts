import { useState } from 'react';

import {
  purchasePlan,
  restorePurchases,
  type BillingNotice,
} from '../../services/billing/purchases';
import { useApp } from '../use-app';

type BillingAction = 'purchase' | 'restore';

/** Runs a purchase or a restore and keeps its outcome. */
export function useBillingActions() {
  const app = useApp();
  const [activeAction, setActiveAction] = useState<BillingAction | null>(null);
  const [notice, setNotice] = useState<BillingNotice | null>(null);

  async function runAction(action: BillingAction, work: Promise<BillingNotice | null>) {
    setActiveAction(action);
    setNotice(null);
    setNotice(await work);
    setActiveAction(null);
  }

  return {
    activeAction,
    notice,
    purchase: (planId: string) => void runAction('purchase', purchasePlan(app, planId)),
    restore: () => void runAction('restore', restorePurchases(app)),
  };
}
