import type { NotificationItem } from '@/core/domain/notifications/notification';
import { createAppStore, type AppStore } from '@/core/store/app-store';
import { NOTIFICATION_SYNC_DELAY_MS } from '@/core/store/notification-sync';
import { startSubscribers } from '@/core/store/start-subscribers';
import type { FakeServices } from '@dev/fake-services';

/** A store with its subscribers running and no screens. */
export interface RunningApp {
  services: FakeServices;
  store: AppStore;
  stop: () => void;
}

export function waitForSync(): Promise<void> {
  return jest.advanceTimersByTimeAsync(NOTIFICATION_SYNC_DELAY_MS);
}

export async function launchStore(services: FakeServices): Promise<RunningApp> {
  const store = await createAppStore(services);
  const stop = startSubscribers(store);
  await waitForSync();
  return { services, store, stop };
}

/** Closes the app, lets `durationMs` pass, and launches it in `timeZone`. */
export async function relaunchStore(
  app: RunningApp,
  durationMs = 0,
  timeZone?: string,
): Promise<void> {
  const { services } = app;
  services.lifecycle.emit(false);
  await waitForSync();
  app.stop();
  jest.setSystemTime(Date.now() + durationMs);
  services.notifications.deliverDueItems();
  if (timeZone) services.clock.state.setState({ timeZone });
  Object.assign(app, await launchStore(services));
}

export function getScheduled({ services }: RunningApp, kind?: string): NotificationItem[] {
  const { scheduled } = services.notifications.state.getState();
  return scheduled.filter((item) => kind === undefined || item.kind === kind);
}

export function getDelivered({ services }: RunningApp, kind: string): NotificationItem[] {
  services.notifications.deliverDueItems();
  return services.notifications.state.getState().delivered.filter((item) => item.kind === kind);
}
