import * as Notifications from 'expo-notifications';
import { getHour, getMinute } from '@/core/domain/local-date';
import {
  notificationItemSchema,
  type NotificationItem,
} from '@/core/domain/notifications/notification';
import type {
  NotificationAction,
  NotificationPermission,
  NotificationService,
} from './notification-service';

/** A notification's category is its kind, and only reminders have buttons. */
const REMINDER_CATEGORY: NotificationItem['kind'] = 'reminder';
const REMINDER_BUTTONS: { identifier: NotificationAction; buttonTitle: string }[] = [
  { identifier: 'complete', buttonTitle: 'Done' },
  { identifier: 'snooze', buttonTitle: 'In an hour' },
];

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toTrigger(item: NotificationItem): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  // DATE becomes an interval, so a time zone or DST change cannot move it.
  if (item.exactAt !== undefined) return { type: DATE, date: item.exactAt };
  const [year, month, day] = item.date.split('-').map(Number);
  return {
    type: CALENDAR,
    year,
    month,
    day,
    hour: getHour(item.time),
    minute: getMinute(item.time),
  };
}

function readItem(request: Notifications.NotificationRequest): NotificationItem | undefined {
  return notificationItemSchema.safeParse(request.content.data).data;
}

function registerReminderCategory(): Promise<unknown> {
  return Notifications.setNotificationCategoryAsync(
    REMINDER_CATEGORY,
    // JavaScript handles an action only if the app is opened.
    REMINDER_BUTTONS.map((button) => ({ ...button, options: { opensAppToForeground: true } })),
  );
}

function createResponseSubscriber(): NotificationService['subscribe'] {
  let lastResponseKey: string | undefined;
  return (listener) => {
    function handleResponse(response: Notifications.NotificationResponse): void {
      const { actionIdentifier, notification } = response;
      // The library keeps each response until it is cleared, and can also emit it as an event.
      Notifications.clearLastNotificationResponse();
      const responseKey = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;

      const item = readItem(notification.request);
      const button = REMINDER_BUTTONS.find(({ identifier }) => identifier === actionIdentifier);
      if (item) listener({ action: button?.identifier ?? 'open', item });
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  };
}

export function createIosNotificationService(): NotificationService {
  let categoryRegistration: Promise<unknown> | undefined;

  // With no handler, iOS shows nothing while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: request.content.categoryIdentifier === REMINDER_CATEGORY,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    async getPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => readItem(request) ?? []);
    },
    async schedule(item) {
      categoryRegistration ??= registerReminderCategory().catch((error: unknown) => {
        categoryRegistration = undefined;
        throw error;
      });
      await categoryRegistration;
      const { id, kind, title, body } = item;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, categoryIdentifier: kind, data: item },
        trigger: toTrigger(item),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribe: createResponseSubscriber(),
  };
}
