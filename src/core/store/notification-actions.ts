import { applySnooze, type SnoozeRequest } from '@/core/domain/notifications/snoozes';
import type { AppStore } from './app-store';
import { editData, refreshTime } from './update-data';

/** Shows the system prompt if the user has not answered it yet. */
export async function requestNotificationPermission(store: AppStore): Promise<void> {
  store.setState({
    notificationPermission: await store.services.notifications.requestPermission(),
  });
  // The schedule is synced after each change to the data.
  refreshTime(store);
}

/** Returns false if the edit was refused or the reminder no longer applies. */
export function snoozeReminder(store: AppStore, request: SnoozeRequest): boolean {
  return editData(store, (data, moment) => applySnooze(data, request, moment));
}
