import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppData } from '@/core/domain/app-data';
import type { Locale } from '@/core/domain/format';
import { createMoment, type Moment } from '@/core/domain/moment';
import type { Effort } from '@/core/domain/task';
import type { Clock } from '@/core/services/clock/clock';
import type { NotificationPermission } from '@/core/services/notifications/notification-service';
import type { Services } from '@/core/services/services';
import { createDataWriter, type DataWriter } from '@/core/storage/data-writer';
import { loadData } from '@/core/storage/load-data';

/** The latest event that the pet reacts to. Each event has a new `id`. */
export type PetEvent =
  | { id: string; kind: 'completion'; effort: Effort }
  | { id: string; kind: 'undo' }
  | { id: string; kind: 'petting' };

export interface AppState {
  /** The stored collections, advanced to `moment`. */
  data: AppData;
  /** The time of the latest action, minute tick or foreground event. */
  moment: Moment;
  locale: Locale;
  petEvent?: PetEvent;
  notificationPermission: NotificationPermission;
  isWriteFailing: boolean;
  /** True while the latest attempt to update the scheduled notifications has failed. */
  isSchedulingFailing: boolean;
  /** Incremented each time an edit is refused for lack of access. */
  refusedEditCount: number;
}

/** Actions are functions that take the store as their first parameter. */
export interface AppStore extends StoreApi<AppState> {
  services: Services;
  writer: DataWriter;
}

export function readMoment(clock: Clock): Moment {
  return createMoment(clock.getNow(), clock.getTimeZone());
}

/** Rejects as `loadData` does. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const moment = readMoment(services.clock);
  const loaded = await loadData(services.storage, moment, services.files);
  const store = createStore<AppState>(() => ({
    data: loaded.data,
    moment,
    locale: services.clock.getLocale(),
    notificationPermission: 'undetermined',
    isWriteFailing: false,
    isSchedulingFailing: false,
    refusedEditCount: 0,
  }));
  return { ...store, services, writer: createDataWriter(services.storage, loaded) };
}
