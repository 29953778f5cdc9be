import { createStore, type StoreApi } from 'zustand';
import { isTriggerAfter, type NotificationItem } from '@/core/domain/notifications/notification';
import type { Clock } from '@/core/services/clock/clock';
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationService,
} from '@/core/services/notifications/notification-service';
import { readMoment } from '@/core/store/app-store';

interface FakeNotificationsState {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied';
  /** Makes `schedule` reject. */
  isFailing: boolean;
  /** The pending notifications. */
  scheduled: NotificationItem[];
  /** Every delivered notification, oldest first. */
  delivered: NotificationItem[];
}

export interface FakeNotifications extends NotificationService {
  state: StoreApi<FakeNotificationsState>;
  /** Moves the notifications whose time has come from `scheduled` to `delivered`. */
  deliverDueItems: () => void;
  /** Sends a tap or an action. With no subscriber, it is kept as the response that launches the app. */
  emit: (response: NotificationResponse) => void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const state = createStore<FakeNotificationsState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
    isFailing: false,
    scheduled: [],
    delivered: [],
  }));
  const listeners = new Set<(response: NotificationResponse) => void>();
  let launchResponse: NotificationResponse | undefined;

  function deliverDueItems(): void {
    const moment = readMoment(clock);
    const { scheduled, delivered } = state.getState();
    const dueItems = scheduled.filter((item) => !isTriggerAfter(item, moment));
    if (dueItems.length === 0) return;
    state.setState({
      scheduled: scheduled.filter((item) => !dueItems.includes(item)),
      delivered: [...delivered, ...dueItems],
    });
  }
  function getScheduledExcept(id: string): NotificationItem[] {
    return state.getState().scheduled.filter((item) => item.id !== id);
  }

  return {
    state,
    deliverDueItems,
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptResult });
      return state.getState().permission;
    },
    async getPending() {
      deliverDueItems();
      return state.getState().scheduled;
    },
    async schedule(item) {
      if (state.getState().isFailing) throw new Error(`failed to schedule ${item.id}`);
      state.setState({ scheduled: [...getScheduledExcept(item.id), item] });
    },
    cancel: async (id) => state.setState({ scheduled: getScheduledExcept(id) }),
    cancelAll: async () => state.setState({ scheduled: [] }),
    emit(response) {
      if (listeners.size === 0) launchResponse = response;
      listeners.forEach((listener) => listener(response));
    },
    subscribe(listener) {
      listeners.add(listener);
      if (launchResponse) listener(launchResponse);
      launchResponse = undefined;
      return () => void listeners.delete(listener);
    },
  };
}
