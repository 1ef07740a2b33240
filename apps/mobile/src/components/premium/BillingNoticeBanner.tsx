import type { ComponentProps } from 'react';

import type { BillingNotice } from '../../services/billing/purchases';
import { Banner } from '../ui/feedback/Banner';

const BANNERS: Record<BillingNotice, ComponentProps<typeof Banner>> = {
  pending: {
    icon: 'time-outline',
    tone: 'moderate',
    title: 'Your purchase is pending',
    text: 'Premium unlocks by itself once the payment is approved.',
  },
  purchaseFailed: {
    icon: 'alert-circle-outline',
    tone: 'veryHigh',
    title: "The purchase didn't go through",
    text: 'Check your connection and payment method, then try again. If you were charged, use Restore purchases.',
  },
  nothingToRestore: {
    icon: 'information-circle-outline',
    title: 'No subscription found',
    text: 'Check that this phone is signed in to the store account that you subscribed with.',
  },
  restoreFailed: {
    icon: 'alert-circle-outline',
    tone: 'veryHigh',
    title: "Couldn't restore purchases",
    text: 'Check your connection, then try again.',
  },
};

export function BillingNoticeBanner({ notice }: { notice: BillingNotice }) {
  return <Banner {...BANNERS[notice]} testID="billing-notice" />;
}
