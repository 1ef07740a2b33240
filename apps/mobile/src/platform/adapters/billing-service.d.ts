import type { BillingService } from '../billing-service';

export declare const billingService: BillingService;
