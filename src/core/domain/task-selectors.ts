import type { LocalDate } from './local-date';
import { comparePriority, EFFORT_POINTS, getOccurrenceDate, isDueOn, type Task } from './task';

export type TaskComparator = (first: Task, second: Task) => number;

/** Ascending order of `LocalDate` or `LocalTime` values, with undefined last. */
function compareOptional(first: string | undefined, second: string | undefined): number {
  if (first === second) return 0;
  if (first === undefined) return 1;
  if (second === undefined) return -1;
  return first < second ? -1 : 1;
}

/** Order within one day: timed tasks by time, then higher priority, then the older task. */
export function compareWithinDay(first: Task, second: Task): number {
  return (
    compareOptional(first.dueTime, second.dueTime) ||
    comparePriority(first, second) ||
    first.createdAt - second.createdAt
  );
}

/** Orders by the occurrence date on `today`, with undated tasks last, then by `compareWithinDay`. */
export function createDueDateComparator(today: LocalDate): TaskComparator {
  // A sort compares each task many times, and the occurrence of a repeating task needs date math.
  const occurrenceDates = new Map<Task, LocalDate | undefined>();
  function getDate(task: Task): LocalDate | undefined {
    if (!task.repeatRule) return task.dueDate;
    if (!occurrenceDates.has(task)) occurrenceDates.set(task, getOccurrenceDate(task, today));
    return occurrenceDates.get(task);
  }
  return (first, second) =>
    compareOptional(getDate(first), getDate(second)) || compareWithinDay(first, second);
}

/** Orders by higher priority, then by due date. */
export function createPriorityComparator(today: LocalDate): TaskComparator {
  const compareDueDate = createDueDateComparator(today);
  return (first, second) => comparePriority(first, second) || compareDueDate(first, second);
}

// Collections are immutable, so a change produces a new key.
const openTasksCache = new WeakMap<readonly Task[], readonly Task[]>();

/** Most stored tasks are completed, so selectors share this one pass. */
export function selectOpenTasks(tasks: readonly Task[]): readonly Task[] {
  const openTasks = openTasksCache.get(tasks) ?? tasks.filter((task) => task.status === 'open');
  openTasksCache.set(tasks, openTasks);
  return openTasks;
}

/** Whether `task` is open and its current occurrence is before `today`. */
function isOverdue(task: Task, today: LocalDate): boolean {
  return task.status === 'open' && (getOccurrenceDate(task, today) ?? today) < today;
}

/** Open tasks whose occurrence is `today`, in Home's order. */
export function selectTodayTasks(tasks: Task[], today: LocalDate): Task[] {
  return selectOpenTasks(tasks)
    .filter((task) => isDueOn(task, today))
    .sort(compareWithinDay);
}

/** Open tasks whose occurrence is before `today`, oldest first. */
export function selectOverdueTasks(tasks: Task[], today: LocalDate): Task[] {
  return selectOpenTasks(tasks)
    .filter((task) => isOverdue(task, today))
    .sort(createDueDateComparator(today));
}

/** The tasks that share the lowest effort in `tasks`, in their original order. */
export function selectLowestEffortTasks(tasks: Task[]): Task[] {
  const lowestPoints = Math.min(...tasks.map((task) => EFFORT_POINTS[task.effort]));
  return tasks.filter((task) => EFFORT_POINTS[task.effort] === lowestPoints);
}
