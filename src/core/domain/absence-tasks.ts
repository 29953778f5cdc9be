import { addDays, type LocalDate } from './local-date';
import { comparePriority, getOccurrenceDate, type Task } from './task';
import { getFollowingOccurrence, type DueDates } from './task-edits';
import { compareWithinDay } from './task-selectors';

/** A task with an occurrence during an absence, and the due date to show for it. */
export interface AbsenceTask {
  task: Task;
  dueDate: LocalDate;
}

function isDueBetween(task: Task, firstDate: LocalDate, lastDate: LocalDate): boolean {
  if (task.status !== 'open') return false;
  const occurrenceDate = getOccurrenceDate(task, lastDate);
  return occurrenceDate !== undefined && occurrenceDate >= firstDate && occurrenceDate <= lastDate;
}

/** The first occurrence on or after `today`, for a task that has one. */
function getUpcomingDate(task: Task, today: LocalDate): LocalDate {
  const occurrenceDate = getOccurrenceDate(task, today) ?? today;
  return occurrenceDate >= today ? occurrenceDate : (getFollowingOccurrence(task, today) ?? today);
}

function compareDueDate(first: AbsenceTask, second: AbsenceTask): number {
  if (first.dueDate === second.dueDate) return compareWithinDay(first.task, second.task);
  return first.dueDate < second.dueDate ? -1 : 1;
}

/** Each open task with an occurrence from `today` through `endsOn`, once, earliest first. */
export function selectVacationTasks(
  tasks: Task[],
  endsOn: LocalDate,
  today: LocalDate,
): AbsenceTask[] {
  return tasks
    .filter((task) => isDueBetween(task, today, endsOn))
    .map((task) => ({ task, dueDate: getUpcomingDate(task, today) }))
    .sort(compareDueDate);
}

/**
 * Each open task with an occurrence from `absentFrom` through yesterday, once, higher priority
 * first and then earliest first.
 */
export function selectReviewTasks(
  tasks: Task[],
  absentFrom: LocalDate,
  today: LocalDate,
): AbsenceTask[] {
  const yesterday = addDays(today, -1);
  return tasks
    .filter((task) => isDueBetween(task, absentFrom, yesterday))
    .map((task) => ({ task, dueDate: getOccurrenceDate(task, today) ?? today }))
    .sort(
      (first, second) => comparePriority(first.task, second.task) || compareDueDate(first, second),
    );
}

/**
 * Due dates that put every task on `date`. A repeating task's occurrences up to `date` become one,
 * and its rule continues from there.
 */
export function planMoveToDate(absenceTasks: AbsenceTask[], date: LocalDate): DueDates {
  return new Map(absenceTasks.map(({ task }) => [task.id, date]));
}
