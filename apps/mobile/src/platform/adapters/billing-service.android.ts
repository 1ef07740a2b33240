import { requireNativeModule } from 'expo';

import type { GooglePlayModule } from '../../../modules/store-billing';
import { createGooglePlayBilling } from './billing/google-play-billing';

export const billingService = createGooglePlayBilling(
  requireNativeModule<GooglePlayModule>('StoreBilling'),
);
