import {
  EntityTypes,
  getCalendars,
  getRemindersPermissions,
  ReminderStatus,
  requestRemindersPermissions,
  type ExpoCalendar,
  type ExpoCalendarReminder,
} from 'expo-calendar';
import type { ReminderList } from '@/core/domain/reminders/reminder';
import { taskListSchema } from '@/core/domain/task-list';
import { reminderDetailsModule } from '../../../../modules/reminder-details';
import { readReminder } from './read-reminder';
import type { RemindersService } from './reminders-service';

/** Without the entity type, `getCalendars` also requires the calendar permission. */
function getReminderCalendars(): Promise<ExpoCalendar[]> {
  return getCalendars(EntityTypes.REMINDER);
}

/** A date range would exclude the reminders that have no due date. */
function getIncompleteItems(calendar: ExpoCalendar): Promise<ExpoCalendarReminder[]> {
  return calendar.listReminders(null, null, ReminderStatus.INCOMPLETE);
}

async function readList(calendar: ExpoCalendar): Promise<ReminderList> {
  return {
    id: calendar.id,
    title: calendar.title,
    // expo-calendar does not clamp color components, so a wide-gamut color can be malformed.
    colorHex: taskListSchema.shape.colorHex.safeParse(calendar.color).data,
    reminderCount: (await getIncompleteItems(calendar)).length,
  };
}

export const iosRemindersService: RemindersService = {
  getPermission: async () => (await getRemindersPermissions()).status,
  requestPermission: async () => (await requestRemindersPermissions()).status,
  getLists: async () => Promise.all((await getReminderCalendars()).map(readList)),
  async getReminders(listId) {
    // `ExpoCalendar.get` requires the calendar permission.
    const calendar = (await getReminderCalendars()).find(({ id }) => id === listId);
    if (!calendar) throw new Error(`no reminder list has listId ${listId}`);
    const items = await getIncompleteItems(calendar);
    const records = await reminderDetailsModule.getIncompleteReminders(listId);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return items.map((item) => {
      const record = item.id && recordsById.get(item.id);
      if (!record) throw new Error(`reminder ${item.id} changed while list ${listId} was read`);
      return readReminder(item, record);
    });
  },
};
