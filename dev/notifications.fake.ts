import { createStore, type StoreApi } from 'zustand';
import type {
  NotificationPermission,
  NotificationService,
} from '@/core/services/notifications/notification-service';

interface FakeNotificationsState {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: 'granted' | 'denied';
}

export interface FakeNotifications extends NotificationService {
  state: StoreApi<FakeNotificationsState>;
}

export function createFakeNotifications(): FakeNotifications {
  const state = createStore<FakeNotificationsState>(() => ({
    permission: 'undetermined',
    promptResult: 'granted',
  }));
  return {
    state,
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptResult } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptResult });
      return state.getState().permission;
    },
  };
}
