import { planMoveToDate, type AbsenceTask } from './absence-tasks';
import type { AppData } from './app-data';
import type { Moment } from './moment';
import { applyDueDates, getFollowingOccurrence, type DueDates } from './task-edits';
import { planWeekSpread } from './week-spread';

export type ReviewChoice = 'today' | 'spread' | 'leave';

/** The user's answer to the welcome-back sheet. */
export interface ReviewAnswer {
  /** The tasks that the sheet listed, in order. */
  reviewTasks: AbsenceTask[];
  /** Repeating tasks whose current occurrence is skipped. `choice` applies to the others. */
  skippedTaskIds: string[];
  choice: ReviewChoice;
}

/** The due dates that `answer` changes. */
export function planReview(data: AppData, answer: ReviewAnswer, moment: Moment): DueDates {
  const { reviewTasks, skippedTaskIds, choice } = answer;
  const skipDates: DueDates = new Map(
    reviewTasks
      .filter(({ task }) => task.repeatRule && skippedTaskIds.includes(task.id))
      .map(({ task }) => [task.id, getFollowingOccurrence(task, moment.today)]),
  );
  if (choice === 'leave') return skipDates;

  const remainingTasks = reviewTasks.filter(({ task }) => !skipDates.has(task.id));
  const moveDates =
    choice === 'today'
      ? planMoveToDate(remainingTasks, moment.today)
      : planWeekSpread(remainingTasks, applyDueDates(data, skipDates, moment).tasks, moment.today);
  return new Map([...skipDates, ...moveDates]);
}
