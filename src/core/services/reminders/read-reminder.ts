import type { Alarm, ExpoCalendarReminder, RecurrenceRule } from 'expo-calendar';
import { localDateSchema, toLocalTime } from '@/core/domain/local-date';
import type { Reminder, ReminderDue, ReminderRecurrence } from '@/core/domain/reminders/reminder';
import type { ReminderDetailsRecord } from '../../../../modules/reminder-details';

function padNumber(value: number | null | undefined, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

function readDue(details: ReminderDetailsRecord): ReminderDue | undefined {
  const { dueYear, dueMonth, dueDay, dueHour, dueMinute, dueTimestamp } = details;
  const date = `${padNumber(dueYear, 4)}-${padNumber(dueMonth, 2)}-${padNumber(dueDay, 2)}`;
  if (!localDateSchema.safeParse(date).success) return undefined;
  if (typeof dueHour !== 'number') return { date };
  return { date, time: toLocalTime(dueHour, dueMinute ?? 0), timestamp: dueTimestamp ?? undefined };
}

function readRecurrence(rule: RecurrenceRule): ReminderRecurrence {
  const selectors = [rule.monthsOfTheYear, rule.daysOfTheYear, rule.setPositions];
  const days = rule.daysOfTheWeek ?? [];
  return {
    frequency: rule.frequency,
    interval: rule.interval ?? 1,
    // EventKit numbers weekdays from 1 (Sunday).
    weekdays: days.map((day) => day.dayOfTheWeek - 1),
    daysOfMonth: rule.daysOfTheMonth ?? [],
    hasOtherConstraints:
      Boolean(rule.endDate || rule.occurrence) ||
      days.some((day) => day.weekNumber) ||
      selectors.some((values) => values?.length),
  };
}

function readAlerts(item: ExpoCalendarReminder): Reminder['alerts'] {
  return item.alarms?.map(({ structuredLocation, absoluteDate, relativeOffset }: Alarm) => {
    if (structuredLocation) return 'location';
    const { dueDate } = item;
    const isAtDueTime = absoluteDate ? absoluteDate === dueDate : dueDate && !relativeOffset;
    return isAtDueTime ? 'dueTime' : 'otherTime';
  });
}

/** Native properties that have no value arrive as null, although their types say undefined. */
export function readReminder(item: ExpoCalendarReminder, details: ReminderDetailsRecord): Reminder {
  const { recurrenceRule } = item;
  return {
    externalId: details.externalId || details.id,
    title: item.title ?? '',
    notes: item.notes ?? undefined,
    url: details.url ?? undefined,
    priority: details.priority,
    due: readDue(details),
    recurrence: recurrenceRule ? readRecurrence(recurrenceRule) : undefined,
    alerts: readAlerts(item),
  };
}
