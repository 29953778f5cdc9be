import type { Reminder, ReminderList } from '@/core/domain/reminders/reminder';

export type RemindersPermission = 'undetermined' | 'granted' | 'denied';

/** Read-only access to the Reminders app. The list functions reject without permission. */
export interface RemindersService {
  getPermission(): Promise<RemindersPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<RemindersPermission>;
  getLists(): Promise<ReminderList[]>;
  /** The incomplete reminders of one list. Rejects if the list does not exist. */
  getReminders(listId: string): Promise<Reminder[]>;
}
