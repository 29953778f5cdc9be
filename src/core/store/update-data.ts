import { hasAccess } from '@/core/domain/access';
import { advanceTime } from '@/core/domain/advance-time';
import type { AppData } from '@/core/domain/app-data';
import type { Moment } from '@/core/domain/moment';
import { recordActivity } from '@/core/domain/pet-return';
import { readMoment, type AppStore } from './app-store';

/** A pure update. It returns `data` itself to signal that nothing applied. */
export type DataUpdate = (data: AppData, moment: Moment) => AppData;

/**
 * Advances the data to `moment`, records the user's activity and applies `update`. It is not gated
 * by membership. Returns whether `update` changed the data.
 */
export function updateData(
  store: AppStore,
  update: DataUpdate,
  moment: Moment = readMoment(store.services.clock),
): boolean {
  const currentData = recordActivity(advanceTime(store.getState().data, moment), moment);
  const data = update(currentData, moment);
  store.setState({ data, moment });
  return data !== currentData;
}

/**
 * Applies a change that the app makes by itself. Unlike `updateData`, it neither advances the time
 * nor counts as activity. No subscriber runs if `update` returns `data` itself.
 */
export function updateDataWithoutActivity(
  store: AppStore,
  update: (data: AppData) => AppData,
): void {
  const { data } = store.getState();
  const updatedData = update(data);
  if (updatedData !== data) store.setState({ data: updatedData });
}

/** Brings everything that depends on the time up to date. */
export function refreshTime(store: AppStore): void {
  updateData(store, (data) => data);
}

/** The one access check. Call it before opening an editor; `editData` calls it for each edit. */
export function requireAccess(store: AppStore, now = store.services.clock.getNow()): boolean {
  if (hasAccess(store.getState().data, now)) return true;
  store.setState((state) => ({ refusedEditCount: state.refusedEditCount + 1 }));
  return false;
}

/** `updateData` for changes that need access. Returns false if the edit was refused or ignored. */
export function editData(
  store: AppStore,
  update: DataUpdate,
  moment: Moment = readMoment(store.services.clock),
): boolean {
  return requireAccess(store, moment.now) && updateData(store, update, moment);
}
