import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  EXPO_PUBLIC_SUPPORT_EMAIL: z.email('must be an email address'),
  EXPO_PUBLIC_TERMS_URL: httpUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpUrlSchema,
});

/** Throws an error that names each variable that is missing or invalid. */
export function readBuildSettings() {
  // Expo inlines a variable only where it is written out as a property of process.env.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
  if (!result.success) {
    const faults = result.error.issues.map(({ path, message }) => `  ${path.join()} ${message}`);
    throw new Error(
      `Build settings are missing or invalid. Set them in the environment or in apps/mobile/.env:\n${faults.join('\n')}`,
    );
  }
  return {
    apiUrl: result.data.EXPO_PUBLIC_API_URL,
    supportEmail: result.data.EXPO_PUBLIC_SUPPORT_EMAIL,
    termsUrl: result.data.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: result.data.EXPO_PUBLIC_PRIVACY_URL,
  };
}
