import type { LocalDate, LocalTime } from '../local-date';
import type { Timestamp } from '../moment';

/** A list in the Reminders app. */
export interface ReminderList {
  id: string;
  title: string;
  /** `#RRGGBB`. */
  colorHex?: string;
  /** The number of incomplete reminders. */
  reminderCount: number;
}

/** `date` and `time` are in the reminder's own time zone. */
export interface ReminderDue {
  date: LocalDate;
  time?: LocalTime;
  /** The instant of `date` and `time`, if they are tied to a time zone. */
  timestamp?: Timestamp;
}

export interface ReminderRecurrence {
  frequency: 'daily' | 'weekly' | 'monthly' | 'yearly';
  interval: number;
  /** 0 (Sunday) to 6. */
  weekdays?: number[];
  /** Negative values count from the end of the month. */
  daysOfMonth?: number[];
  /** True if the rule has an end, or selects by week number, position, month or day of year. */
  hasOtherConstraints?: boolean;
}

/** An incomplete item in the Reminders app. */
export interface Reminder {
  externalId: string;
  title: string;
  notes?: string;
  url?: string;
  /** 1 (highest) to 9, or 0 for none. */
  priority: number;
  due?: ReminderDue;
  recurrence?: ReminderRecurrence;
  /** When each alert fires. */
  alerts?: ('dueTime' | 'otherTime' | 'location')[];
}
