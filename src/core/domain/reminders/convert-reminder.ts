import { countDaysBetween } from '../local-date';
import { createMoment } from '../moment';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type Priority } from '../task';
import type { NewTaskInput, TaskFields } from '../task-edits';
import { truncateText } from '../text';
import { convertRecurrence } from './convert-recurrence';
import type { Reminder, ReminderDue } from './reminder';

const MEDIUM_PRIORITY = 5;

export type TaskAdjustment = 'titleTruncated' | 'notesTruncated' | 'repeatDropped' | 'alertDropped';

interface ConvertedReminder {
  input: NewTaskInput;
  adjustments: TaskAdjustment[];
}

function convertPriority(priority: number): Priority {
  if (priority === 0) return 'none';
  if (priority === MEDIUM_PRIORITY) return 'medium';
  return priority < MEDIUM_PRIORITY ? 'high' : 'low';
}

function convertDue(
  due: ReminderDue | undefined,
  timeZone: string,
): Pick<TaskFields, 'dueDate' | 'dueTime'> {
  if (!due?.time || due.timestamp === undefined) return { dueDate: due?.date, dueTime: due?.time };
  const { today, time } = createMoment(due.timestamp, timeZone);
  return { dueDate: today, dueTime: time };
}

function joinNotes({ notes = '', url = '' }: Reminder): string {
  return (notes.includes(url) ? notes : `${notes.trim()}\n${url}`).trim();
}

/** The title on one line, or else the first line of `notes`. */
function getFullTitle({ title }: Reminder, notes: string): string {
  return title.replace(/[\r\n]+/g, ' ').trim() || (notes.split(/[\r\n]/, 1)[0] ?? '').trim();
}

/** Undefined for a reminder that holds no text. */
export function convertReminder(
  reminder: Reminder,
  timeZone: string,
): ConvertedReminder | undefined {
  const { due, recurrence, alerts = [] } = reminder;
  const fullNotes = joinNotes(reminder);
  const fullTitle = getFullTitle(reminder, fullNotes);
  if (!fullTitle) return undefined;

  const title = truncateText(fullTitle, MAX_TITLE_LENGTH).trimEnd();
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH).trimEnd();
  const { dueDate, dueTime } = convertDue(due, timeZone);
  const isDateShifted = due && dueDate && dueDate !== due.date;
  const dayOffset = isDateShifted ? countDaysBetween(due.date, dueDate) : 0;
  const repeatRule = recurrence && convertRecurrence(recurrence, due?.date, dayOffset);

  const adjustments: TaskAdjustment[] = [];
  if (title !== fullTitle) adjustments.push('titleTruncated');
  if (notes !== fullNotes) adjustments.push('notesTruncated');
  if (recurrence && !repeatRule) adjustments.push('repeatDropped');
  if (alerts.some((alert) => alert !== 'dueTime')) adjustments.push('alertDropped');

  const input = {
    title,
    notes: notes || undefined,
    dueDate,
    dueTime,
    repeatRule,
    priority: convertPriority(reminder.priority),
    reminderOn: due !== undefined && alerts.some((alert) => alert !== 'location'),
  };
  return { input, adjustments };
}
