import type { LocalTime } from '@/core/domain/local-date';
import { getNextPenaltyDate } from '@/core/domain/penalty';
import type { Settings } from '@/core/domain/settings';
import type { AppStore } from './app-store';
import { updateData } from './update-data';

export function updateSettings(store: AppStore, changes: Partial<Settings>): void {
  updateData(store, (data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}

export function finishWelcome(store: AppStore, petName: string, rundownTime: LocalTime): void {
  const lastSeenVersion = store.services.buildConfig.version;
  updateData(store, (data, { now, today }) => ({
    ...data,
    pet: {
      ...data.pet,
      name: petName,
      nextPenaltyDate: getNextPenaltyDate(today),
      lastReturn: undefined,
    },
    settings: { ...data.settings, rundownTime, lastSeenVersion, welcomeDoneAt: now },
  }));
}
