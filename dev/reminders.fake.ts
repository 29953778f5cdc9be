import { createStore, type StoreApi } from 'zustand';
import type { Clock } from '@/core/services/clock/clock';
import type {
  RemindersPermission,
  RemindersService,
} from '@/core/services/reminders/reminders-service';
import { readMoment } from '@/core/store/app-store';
import {
  REMINDER_SAMPLES,
  type ReminderSampleName,
  type SampleList,
} from './scenarios/reminder-samples';

const SLOW_READ_DELAY_MS = 3000;

interface FakeRemindersState {
  permission: RemindersPermission;
  /** Answers the system prompt with "Don’t Allow". */
  isPromptRefused: boolean;
  sampleName: ReminderSampleName;
  /** Delays each read by `SLOW_READ_DELAY_MS`. */
  isSlow: boolean;
  /** Makes each read reject. */
  isFailing: boolean;
}

export interface FakeReminders extends RemindersService {
  state: StoreApi<FakeRemindersState>;
}

export function createFakeReminders(clock: Clock): FakeReminders {
  const state = createStore<FakeRemindersState>(() => ({
    permission: 'undetermined',
    isPromptRefused: false,
    sampleName: 'Typical reminders',
    isSlow: false,
    isFailing: false,
  }));

  async function readLists(): Promise<SampleList[]> {
    if (state.getState().isSlow) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
    }
    const { permission, isFailing, sampleName } = state.getState();
    if (permission !== 'granted') throw new Error(`permission must be granted, got ${permission}`);
    if (isFailing) throw new Error('failed to read reminders');
    return REMINDER_SAMPLES[sampleName](readMoment(clock).today);
  }

  return {
    state,
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, isPromptRefused } = state.getState();
      if (permission === 'undetermined') {
        state.setState({ permission: isPromptRefused ? 'denied' : 'granted' });
      }
      return state.getState().permission;
    },
    async getLists() {
      const lists = await readLists();
      return lists.map(({ reminders, ...list }) => ({ ...list, reminderCount: reminders.length }));
    },
    async getReminders(listId) {
      const list = (await readLists()).find(({ id }) => id === listId);
      if (!list) throw new Error(`no reminder list has listId ${listId}`);
      return list.reminders;
    },
  };
}
