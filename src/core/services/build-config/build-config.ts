import * as z from 'zod/mini';

/** Values fixed at build time by `app.config.ts`. */
export const buildConfigSchema = z.object({
  version: z.string(),
  feedbackEmail: z.string(),
});
export type BuildConfig = z.infer<typeof buildConfigSchema>;
