import type { LocalDate } from '@/core/domain/local-date';
import { applyReviewPending } from '@/core/domain/pet-return';
import { planReview, type ReviewAnswer } from '@/core/domain/return-review';
import type { DueDates } from '@/core/domain/task-edits';
import {
  applyManualReturn,
  applyVacationEndDate,
  applyVacationStart,
} from '@/core/domain/vacation-edits';
import { readMoment, type AppStore } from './app-store';
import { rescheduleTasks } from './task-actions';
import { editData, updateData } from './update-data';

/** `endsOn` is the last day away, or undefined for no planned end. */
export function startVacation(store: AppStore, endsOn: LocalDate | undefined): boolean {
  return editData(store, (data, moment) => applyVacationStart(data, endsOn, moment));
}

export function changeVacationEnd(store: AppStore, endsOn: LocalDate | undefined): boolean {
  return editData(store, (data, moment) => applyVacationEndDate(data, endsOn, moment));
}

/** Available without a membership. */
export function returnFromVacation(store: AppStore): boolean {
  return updateData(store, applyManualReturn);
}

function setReviewPending(store: AppStore, isReviewPending: boolean): void {
  updateData(store, (data) => applyReviewPending(data, isReviewPending));
}

/**
 * Applies `answer` and closes the review. Returns the previous due dates for `undoReview`, or
 * undefined if no task was rescheduled. The review stays pending if rescheduling is refused.
 * An answer is ignored when no review is pending.
 */
export function answerReview(store: AppStore, answer: ReviewAnswer): DueDates | undefined {
  const { data } = store.getState();
  if (!data.pet.lastReturn?.isReviewPending) return undefined;
  const dueDates = planReview(data, answer, readMoment(store.services.clock));
  const previousDueDates = dueDates.size > 0 ? rescheduleTasks(store, dueDates) : undefined;
  if (dueDates.size === 0 || previousDueDates) {
    setReviewPending(store, false);
  }
  return previousDueDates;
}

/** Restores the due dates and reopens the review, so that the user can choose again. */
export function undoReview(store: AppStore, previousDueDates: DueDates): void {
  if (rescheduleTasks(store, previousDueDates)) setReviewPending(store, true);
}
