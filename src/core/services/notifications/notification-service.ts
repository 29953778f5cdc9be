import type { NotificationItem } from '@/core/domain/notifications/notification';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** `open` is a tap on the notification. The others are the buttons of a reminder. */
export type NotificationAction = 'open' | 'complete' | 'snooze';

export interface NotificationResponse {
  action: NotificationAction;
  item: NotificationItem;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** The notifications that are scheduled and not yet delivered. */
  getPending(): Promise<NotificationItem[]>;
  /** Replaces any pending notification that has the same ID. */
  schedule(item: NotificationItem): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes the delivered notifications from Notification Center. */
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` once for each response, starting with the one that launched the app. Returns
   * the unsubscribe function.
   */
  subscribe(listener: (response: NotificationResponse) => void): () => void;
}
