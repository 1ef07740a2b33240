import { z } from 'zod';

/** Covers allergens and conditions. Health metrics need an answer of their own. */
export const aiConsentSchema = z.object({ health: z.enum(['unasked', 'allowed', 'declined']) });
export type AiConsent = z.infer<typeof aiConsentSchema>;

export function canSendHealth(consent: AiConsent | null, healthConnected: boolean): boolean {
  return healthConnected && consent?.health === 'allowed';
}

export function isHealthConsentDue(consent: AiConsent | null, healthConnected: boolean): boolean {
  return healthConnected && consent?.health === 'unasked';
}
