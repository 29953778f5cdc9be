import type { AppData } from '../app-data';
import { formatCount, formatTime, type Locale } from '../format';
import { addDays, DAYS_PER_WEEK } from '../local-date';
import type { Moment } from '../moment';
import { comparePriority, type Task } from '../task';
import { compareWithinDay } from '../task-selectors';
import { getDayIndex, selectVariant } from '../variants';
import { generateDueDays, type DueDay } from './due-days';
import type { NotificationItem } from './notification';
import { CLEAR_DAY_LINES, RUNDOWN_LINES } from './notification-lines';
import { formatListedTitle } from './task-title';

const MAX_LISTED_TASK_COUNT = 3;

function formatTaskLine(task: Task, locale: Locale): string {
  const time = task.dueTime ? ` (${formatTime(task.dueTime, locale)})` : '';
  return `• ${formatListedTitle(task)}${time}`;
}

function formatRundown(
  { date, tasks }: DueDay,
  petName: string,
  locale: Locale,
): Pick<NotificationItem, 'title' | 'body'> {
  const dayIndex = getDayIndex(date);
  if (tasks.length === 0) return { title: petName, body: selectVariant(CLEAR_DAY_LINES, dayIndex) };
  const taskLines = [...tasks]
    .sort((first, second) => comparePriority(first, second) || compareWithinDay(first, second))
    .slice(0, MAX_LISTED_TASK_COUNT)
    .map((task) => formatTaskLine(task, locale));
  return {
    title: `${petName} · ${formatCount(tasks.length, 'thing')} today`,
    body: [selectVariant(RUNDOWN_LINES, dayIndex), ...taskLines].join('\n'),
  };
}

/** The next seven rundowns. Each holds only the tasks that occur on its own day. */
export function buildRundowns(data: AppData, moment: Moment, locale: Locale): NotificationItem[] {
  const { notifyRundown, rundownTime } = data.settings;
  if (!notifyRundown) return [];
  const firstDate = addDays(moment.today, rundownTime > moment.time ? 0 : 1);
  const dueDays = [
    ...generateDueDays(data.tasks, firstDate, addDays(firstDate, DAYS_PER_WEEK - 1)),
  ];
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
    const date = addDays(firstDate, dayOffset);
    const dueDay = dueDays.find((day) => day.date === date) ?? { date, tasks: [] };
    return {
      id: `rundown:${date}`,
      kind: 'rundown',
      date,
      time: rundownTime,
      ...formatRundown(dueDay, data.pet.name, locale),
    };
  });
}
