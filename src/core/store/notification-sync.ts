import type { NotificationItem } from '@/core/domain/notifications/notification';
import {
  recordDeliveries,
  recordScheduledIds,
  type NotificationState,
} from '@/core/domain/notifications/notification-state';
import {
  areNotificationsSuspended,
  buildNotificationSchedule,
  isRateLimited,
} from '@/core/domain/notifications/schedule';
import { diffSchedule, type ScheduleDiff } from '@/core/domain/notifications/schedule-diff';
import type { NotificationService } from '@/core/services/notifications/notification-service';
import { readMoment, type AppStore } from './app-store';
import { subscribeToData } from './subscribe-to-data';
import { updateDataWithoutActivity } from './update-data';

/** Long enough for the frames that show the change to be drawn first. */
export const NOTIFICATION_SYNC_DELAY_MS = 250;

interface SyncResult {
  pendingItems: NotificationItem[];
  hasFailed: boolean;
}

function updateNotificationState(
  store: AppStore,
  update: (state: NotificationState) => NotificationState,
): void {
  updateDataWithoutActivity(store, (data) => {
    const notificationState = update(data.notificationState);
    return notificationState === data.notificationState ? data : { ...data, notificationState };
  });
}

async function refreshPermission(store: AppStore): Promise<void> {
  const notificationPermission = await store.services.notifications.getPermission();
  if (notificationPermission !== store.getState().notificationPermission) {
    store.setState({ notificationPermission });
  }
}

/** A rejected call does not stop the others. Cancellations come first, to free their slots. */
async function applyDiff(
  service: NotificationService,
  pendingItems: NotificationItem[],
  diff: ScheduleDiff,
): Promise<SyncResult> {
  const itemsById = new Map(pendingItems.map((item) => [item.id, item]));
  const cancelResults = await Promise.allSettled(
    diff.idsToCancel.map((id) => service.cancel(id).then(() => itemsById.delete(id))),
  );
  const scheduleResults = await Promise.allSettled(
    diff.itemsToSchedule.map((item) =>
      service.schedule(item).then(() => itemsById.set(item.id, item)),
    ),
  );
  return {
    pendingItems: [...itemsById.values()],
    hasFailed: [...cancelResults, ...scheduleResults].some(({ status }) => status === 'rejected'),
  };
}

async function updatePending(
  store: AppStore,
  pendingItems: NotificationItem[],
): Promise<SyncResult> {
  const { notifications, clock } = store.services;
  const { data, locale, notificationPermission } = store.getState();
  const moment = readMoment(clock);
  if (notificationPermission !== 'granted' || areNotificationsSuspended(data, moment.now)) {
    await notifications.cancelAll();
    return { pendingItems: [], hasFailed: false };
  }
  const schedule = buildNotificationSchedule(data, moment, locale);
  return applyDiff(notifications, pendingItems, diffSchedule(pendingItems, schedule, moment));
}

/** Resolves to whether a call to the service failed. */
async function syncNotifications(store: AppStore): Promise<boolean> {
  await refreshPermission(store);
  const pendingItems = await store.services.notifications.getPending();
  const pendingIds = pendingItems.map(({ id }) => id);
  updateNotificationState(store, (state) => recordDeliveries(state, pendingIds));

  const result = await updatePending(store, pendingItems);
  const scheduledIds = result.pendingItems.filter(isRateLimited).map(({ id }) => id);
  updateNotificationState(store, (state) => recordScheduledIds(state, scheduledIds));
  return result.hasFailed;
}

/**
 * Keeps the pending notifications equal to the schedule, one run at a time. A failure is shown to
 * the user and is retried after the next change to the data, which the minute tick guarantees.
 */
export function startNotificationSync(store: AppStore): () => void {
  let latestRun = Promise.resolve();

  function setFailing(isSchedulingFailing: boolean): void {
    if (isSchedulingFailing !== store.getState().isSchedulingFailing) {
      store.setState({ isSchedulingFailing });
    }
  }
  function queueSync(): void {
    latestRun = latestRun
      .then(() => syncNotifications(store))
      .then(setFailing, () => setFailing(true));
  }
  function readPermission(): void {
    refreshPermission(store).catch(() => setFailing(true));
  }

  readPermission();
  const stopFunctions = [
    subscribeToData(store, NOTIFICATION_SYNC_DELAY_MS, queueSync),
    store.services.lifecycle.subscribe((isForeground) => {
      if (isForeground) readPermission();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
