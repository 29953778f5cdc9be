import type { AppData } from '../app-data';
import { formatTime, type Locale } from '../format';
import type { LocalDate } from '../local-date';
import { getScoreGain } from '../mood';
import { generateDueDays } from '../notifications/due-days';
import { formatListedTitle } from '../notifications/task-title';
import { findRecord } from '../records';
import { getOccurrenceDate, type Task } from '../task';
import { compareWithinDay, selectOverdueTasks } from '../task-selectors';
import type { WidgetDay, WidgetTask } from './widget-snapshot';

/** The widget shows three. The others replace rows that are completed while the app is closed. */
export const MAX_TASKS_PER_DAY = 12;

function createWidgetTask(task: Task, date: LocalDate, data: AppData, locale: Locale): WidgetTask {
  const occurrenceDate = getOccurrenceDate(task, date) ?? date;
  const timeText = task.dueTime && formatTime(task.dueTime, locale);
  const dueText = occurrenceDate < date ? 'From earlier' : timeText;
  return {
    id: task.id,
    title: formatListedTitle(task),
    detail: [dueText, findRecord(data.lists, task.listId)?.name].filter(Boolean).join(' · '),
    occurrenceDate,
    scoreDelta: getScoreGain(task.effort),
  };
}

/** What Home would list on each of `dates`, which are consecutive, if nothing changed until then. */
export function buildWidgetDays(data: AppData, dates: LocalDate[], locale: Locale): WidgetDay[] {
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return [];
  const openTasks = data.tasks.filter((task) => task.status === 'open');
  const dueDays = [...generateDueDays(openTasks, firstDate, lastDate)];
  // Insertion order keeps this oldest first, so later days need no sorting and no date arithmetic.
  const overdueTasks = new Set(selectOverdueTasks(openTasks, firstDate));

  return dates.map((date) => {
    const dueTasks = dueDays.find((day) => day.date === date)?.tasks ?? [];
    dueTasks.sort(compareWithinDay);
    for (const task of dueTasks) overdueTasks.delete(task);
    const tasks = [...dueTasks, ...overdueTasks];
    for (const task of dueTasks) overdueTasks.add(task);
    return {
      date,
      dueCount: dueTasks.length,
      hasCompletions:
        date === firstDate && data.completions.some(({ localDate }) => localDate === date),
      tasks: tasks
        .slice(0, MAX_TASKS_PER_DAY)
        .map((task) => createWidgetTask(task, date, data, locale)),
      hasMoreTasks: tasks.length > MAX_TASKS_PER_DAY,
    };
  });
}
