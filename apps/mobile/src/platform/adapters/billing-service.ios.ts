import { requireNativeModule } from 'expo';

import type { AppStoreModule } from '../../../modules/store-billing';
import { createAppStoreBilling } from './billing/app-store-billing';

export const billingService = createAppStoreBilling(
  requireNativeModule<AppStoreModule>('StoreBilling'),
);
