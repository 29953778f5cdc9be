import * as z from 'zod/mini';

/** Values fixed at build time by `app.config.ts`. */
export const buildConfigSchema = z.object({
  version: z.string(),
  feedbackEmail: z.string(),
  yearlyProductId: z.string(),
  monthlyProductId: z.string(),
  privacyUrl: z.string(),
  termsUrl: z.string(),
  /** Absent when the build sends no analytics. */
  analyticsUrl: z.optional(z.string()),
  /** The app group that the app and its widgets share. */
  appGroupId: z.string(),
});
export type BuildConfig = z.infer<typeof buildConfigSchema>;
