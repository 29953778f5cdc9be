import type { AbsenceTask } from './absence-tasks';
import { addDays, DAYS_PER_WEEK, type LocalDate } from './local-date';
import { EFFORT_POINTS, isDueOn, type Task } from './task';
import { getFollowingOccurrence, type DueDates } from './task-edits';

interface Day {
  date: LocalDate;
  /** The effort points that are due on `date`. */
  load: number;
}

function sumEffort(tasks: Task[]): number {
  return tasks.reduce((sum, task) => sum + EFFORT_POINTS[task.effort], 0);
}

function createWeek(tasks: Task[], today: LocalDate): Day[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(today, index);
    return { date, load: sumEffort(tasks.filter((task) => isDueOn(task, date))) };
  });
}

/** The earliest of the days with the lowest load. */
function findLightestDay(days: Day[]): Day {
  return days.reduce((lightestDay, day) => (day.load < lightestDay.load ? day : lightestDay));
}

/** The load that the lighter `days` would share if `effort` could be divided freely among them. */
function getTargetLoad(days: Day[], effort: number): number {
  const loads = days.map((day) => day.load).sort((first, second) => first - second);
  let total = effort;
  let targetLoad = Infinity;
  for (const [index, load] of loads.entries()) {
    total += load;
    targetLoad = Math.min(targetLoad, total / (index + 1));
  }
  return targetLoad;
}

/** The earliest day that `effort` brings nearer to `targetLoad`, or else the lightest day. */
function findDayWithCapacity(days: Day[], effort: number, targetLoad: number): Day {
  return days.find((day) => day.load + effort / 2 <= targetLoad) ?? findLightestDay(days);
}

/**
 * Distributes `reviewTasks` over the seven days from `today`, keeping their order and balancing
 * effort, including that of `allTasks` already due on those days. A repeating task is brought
 * forward if it would otherwise reach its following occurrence, which it would replace.
 */
export function planWeekSpread(
  reviewTasks: AbsenceTask[],
  allTasks: Task[],
  today: LocalDate,
): DueDates {
  const week = createWeek(allTasks, today);
  // A repeating task that is due again today stays there and is already part of today's load.
  const dueDates: DueDates = new Map(reviewTasks.map(({ task }) => [task.id, today]));
  const movableTasks = reviewTasks.filter(({ dueDate }) => dueDate < today).map(({ task }) => task);
  let remainingEffort = sumEffort(movableTasks);
  let openDays = week;

  for (const task of movableTasks) {
    const effort = EFFORT_POINTS[task.effort];
    let day = findDayWithCapacity(openDays, effort, getTargetLoad(openDays, remainingEffort));
    const followingDate = getFollowingOccurrence(task, today);
    if (followingDate !== undefined && day.date >= followingDate) {
      day = findLightestDay(week.filter(({ date }) => date < followingDate));
    } else {
      openDays = week.slice(week.indexOf(day));
    }
    day.load += effort;
    remainingEffort -= effort;
    dueDates.set(task.id, day.date);
  }
  return dueDates;
}
