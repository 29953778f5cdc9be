import * as z from 'zod/mini';
import { localTimeSchema } from './local-date';
import { timestampSchema } from './moment';

export const settingsSchema = z.object({
  rundownTime: localTimeSchema,
  notifyRundown: z.boolean(),
  notifyPromises: z.boolean(),
  notifyGreetings: z.boolean(),
  notifyLetter: z.boolean(),
  analyticsOn: z.boolean(),
  /** The order of the Tasks tab. Absent means `dueDate`. */
  taskSortOrder: z.optional(z.enum(['dueDate', 'priority'])),
  lastSeenVersion: z.optional(z.string()),
  /** Absent until the welcome flow is done. */
  welcomeDoneAt: z.optional(timestampSchema),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  rundownTime: '08:00',
  notifyRundown: true,
  notifyPromises: true,
  notifyGreetings: true,
  notifyLetter: true,
  analyticsOn: true,
};

export function isWelcomeDone(settings: Settings): boolean {
  return settings.welcomeDoneAt !== undefined;
}
