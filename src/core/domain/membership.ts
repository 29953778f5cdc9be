import * as z from 'zod/mini';
import { timestampSchema, type Timestamp } from './moment';

/** The cached entitlement. `getAccessEnd` decides access from its times, not from `status`. */
export const membershipSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'lapsed']),
  productId: z.optional(z.string()),
  expiresAt: z.optional(timestampSchema),
  revokedAt: z.optional(timestampSchema),
  /** Absent when the App Store's renewal information was unavailable. */
  willRenew: z.optional(z.boolean()),
  lastVerified: z.optional(timestampSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

/** What the App Store reports about the user's subscription. */
export type Entitlement = Omit<Membership, 'lastVerified'>;

/** Whether a trial or a paid period covers `now`. It ignores the grace and introductory periods. */
export function isSubscribed(entitlement: Entitlement, now: Timestamp): boolean {
  return entitlement.revokedAt === undefined && now < (entitlement.expiresAt ?? 0);
}
