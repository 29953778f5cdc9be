import * as z from 'zod/mini';
import { timestampSchema } from './moment';

export const membershipSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'lapsed']),
  productId: z.optional(z.string()),
  expiresAt: z.optional(timestampSchema),
  revokedAt: z.optional(timestampSchema),
  lastVerified: z.optional(timestampSchema),
});
export type Membership = z.infer<typeof membershipSchema>;
