import { getAccessEnd } from '../access';
import type { AppData } from '../app-data';
import { formatTime, type Locale } from '../format';
import { getHour, getMinute, type LocalDate, type LocalTime } from '../local-date';
import { createMoment, type Moment } from '../moment';
import type { Task } from '../task';
import { getDayIndex, selectVariant } from '../variants';
import { generateDueDays } from './due-days';
import {
  compareTriggers,
  isTriggerAfter,
  MAX_PENDING_COUNT,
  type NotificationItem,
} from './notification';
import { REMINDER_LINES } from './notification-lines';

interface Occurrence {
  task: Task;
  date: LocalDate;
  time: LocalTime;
}

/** The earliest future occurrences of the tasks with a reminder, as many as can be pending. */
function listOccurrences(data: AppData, moment: Moment): Occurrence[] {
  const reminderTasks = data.tasks.filter((task) => task.reminderOn);
  const lastDate = createMoment(getAccessEnd(data), moment.timeZone).today;
  let occurrences: Occurrence[] = [];
  for (const { date, tasks } of generateDueDays(reminderTasks, moment.today, lastDate)) {
    occurrences = occurrences.concat(
      tasks
        .map((task) => ({ task, date, time: task.dueTime ?? data.settings.rundownTime }))
        .filter((occurrence) => isTriggerAfter(occurrence, moment)),
    );
    if (occurrences.length >= MAX_PENDING_COUNT) break;
  }
  return occurrences.sort(compareTriggers).slice(0, MAX_PENDING_COUNT);
}

/** One reminder for each occurrence, so a repeating task keeps ringing while the app is closed. */
export function buildReminders(data: AppData, moment: Moment, locale: Locale): NotificationItem[] {
  return listOccurrences(data, moment).map(({ task, date, time }) => {
    const dueText = task.dueTime ? `Today at ${formatTime(task.dueTime, locale)}` : 'Today';
    const line = selectVariant(REMINDER_LINES, getDayIndex(date) + getHour(time) + getMinute(time));
    return {
      id: `reminder:${task.id}:${date}`,
      kind: 'reminder',
      date,
      time,
      title: task.title,
      body: `${dueText}\n${data.pet.name}: ${line}`,
      taskId: task.id,
      occurrenceDate: date,
    };
  });
}
