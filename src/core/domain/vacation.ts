import * as z from 'zod/mini';
import { localDateSchema } from './local-date';
import { timestampSchema } from './moment';

const vacationPeriodSchema = z.object({ startsOn: localDateSchema, endsOn: localDateSchema });

export const vacationSchema = z.discriminatedUnion('active', [
  z.object({ active: z.literal(false), pastPeriods: z.array(vacationPeriodSchema) }),
  z.object({
    active: z.literal(true),
    startedAt: timestampSchema,
    startsOn: localDateSchema,
    /** The last day away. Absent for a vacation with no planned end. */
    endsOn: z.optional(localDateSchema),
    pastPeriods: z.array(vacationPeriodSchema),
  }),
]);
export type Vacation = z.infer<typeof vacationSchema>;
