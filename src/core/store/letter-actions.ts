import { applyDueLetters, listDueWeeks } from '@/core/domain/letters/due-letters';
import { findRecord, updateRecord } from '@/core/domain/records';
import { readMoment, type AppStore } from './app-store';
import { updateData, updateDataWithoutActivity } from './update-data';

export function writeDueLetters(store: AppStore): void {
  updateDataWithoutActivity(store, (data) => applyDueLetters(data, store.getState().moment));
}

/** Whether the letter exists or is about to be written. A notification's tap can precede it. */
export function isLetterAvailable(store: AppStore, letterId: string): boolean {
  const { data } = store.getState();
  if (findRecord(data.letters, letterId)) return true;
  const dueWeeks = listDueWeeks(data, readMoment(store.services.clock));
  return dueWeeks.some(({ weekStart }) => weekStart === letterId);
}

/** Reading is not gated by membership. */
export function markLetterRead(store: AppStore, letterId: string): void {
  updateData(store, (data) => ({
    ...data,
    letters: updateRecord(data.letters, letterId, { read: true }),
  }));
}
