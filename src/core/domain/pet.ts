import * as z from 'zod/mini';
import { viaSchema } from './completion';
import { localDateSchema } from './local-date';
import { timestampSchema } from './moment';
import { createTextSchema } from './text';

export const DEFAULT_PET_NAME = 'Buddy';
export const MAX_PET_NAME_LENGTH = 20;
export const petNameInputSchema = createTextSchema(MAX_PET_NAME_LENGTH, 'Give your pet a name.');

const petReturnSchema = z.object({
  reason: z.enum(['vacation', 'lapse', 'idle']),
  /** The first day of the absence. */
  absentFrom: localDateSchema,
  /** The user's first activity after the return. Absent until then. */
  greetedAt: z.optional(timestampSchema),
  /** True until the user has answered the welcome-back sheet. */
  isReviewPending: z.boolean(),
});
export type PetReturn = z.infer<typeof petReturnSchema>;

export const petStateSchema = z.object({
  name: z.string(),
  /** The score at `lastUpdated`. The mood is derived from it by `getMood`. */
  moodScore: z.number().check(z.gte(0), z.lte(100)),
  lastUpdated: timestampSchema,
  lastActiveAt: timestampSchema,
  nextPenaltyDate: localDateSchema,
  lastReturn: z.optional(petReturnSchema),
});
export type PetState = z.infer<typeof petStateSchema>;

export const petInteractionSchema = z.object({
  id: z.string(),
  at: timestampSchema,
  via: viaSchema,
});
