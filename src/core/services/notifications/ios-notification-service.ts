import * as Notifications from 'expo-notifications';
import type { NotificationPermission, NotificationService } from './notification-service';

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

export function createIosNotificationService(): NotificationService {
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  };
}
