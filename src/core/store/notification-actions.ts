import type { AppStore } from './app-store';

export async function requestNotificationPermission(store: AppStore): Promise<void> {
  store.setState({
    notificationPermission: await store.services.notifications.requestPermission(),
  });
}
