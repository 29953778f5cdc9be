import * as z from 'zod/mini';
import { timestampSchema, type Timestamp } from './moment';

export const INBOX_ID = 'inbox';

export const LIST_COLORS = [
  { name: 'Sage', hex: '#79A98D' },
  { name: 'Coral', hex: '#DF7F67' },
  { name: 'Sky', hex: '#6A9BD1' },
  { name: 'Honey', hex: '#E9B949' },
  { name: 'Lavender', hex: '#A692DB' },
  { name: 'Rose', hex: '#E08BB0' },
  { name: 'Teal', hex: '#4FB0AE' },
  { name: 'Olive', hex: '#A3AD55' },
  { name: 'Cocoa', hex: '#A9805F' },
  { name: 'Slate', hex: '#8593A3' },
] as const;

export const taskListSchema = z.object({
  id: z.string(),
  name: z.string(),
  colorHex: z.string().check(z.regex(/^#[0-9A-Fa-f]{6}$/)),
  sortOrder: z.int(),
  isInbox: z.boolean(),
  createdAt: timestampSchema,
});
export type TaskList = z.infer<typeof taskListSchema>;

export function createInbox(createdAt: Timestamp): TaskList {
  const colorHex = LIST_COLORS[0].hex;
  return { id: INBOX_ID, name: 'Inbox', colorHex, sortOrder: 0, isInbox: true, createdAt };
}

export function sortLists(lists: TaskList[]): TaskList[] {
  return [...lists].sort((first, second) => first.sortOrder - second.sortOrder);
}
