import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';

/** The prefix of the keys that hold the fakes' own state. The app does not see them. */
export const DEV_KEY_PREFIX = 'dev.';

interface FakeStorageState {
  /** Writes reject once this reaches 0: a full disk, or a crash. Null means no limit. */
  remainingWriteCount: number | null;
  /** Reads of these keys reject. */
  unreadableKeys: string[];
}

export interface FakeStorage extends KeyValueStorage {
  state: StoreApi<FakeStorageState>;
  /** Counts one write against `remainingWriteCount`, and throws if none remains. */
  countWrite(key: string): void;
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

/** Adds failure modes to `backingStorage`. */
export function createFakeStorage(backingStorage: KeyValueStorage): FakeStorage {
  const state = createStore<FakeStorageState>(() => ({
    remainingWriteCount: null,
    unreadableKeys: [],
  }));

  function countWrite(key: string): void {
    const { remainingWriteCount } = state.getState();
    if (remainingWriteCount === 0)
      throw new Error(`failed to write key ${key}: no space left on device`);
    if (remainingWriteCount !== null)
      state.setState({ remainingWriteCount: remainingWriteCount - 1 });
  }

  async function getAllKeys(): Promise<string[]> {
    return (await backingStorage.getAllKeys()).filter((key) => !key.startsWith(DEV_KEY_PREFIX));
  }

  return {
    state,
    countWrite,
    async getItem(key) {
      if (state.getState().unreadableKeys.includes(key))
        throw new Error(`failed to read key ${key}`);
      return backingStorage.getItem(key);
    },
    async setItem(key, value) {
      countWrite(key);
      await backingStorage.setItem(key, value);
    },
    async removeItem(key) {
      countWrite(key);
      await backingStorage.removeItem(key);
    },
    getAllKeys,
    async clear() {
      for (const key of await getAllKeys()) {
        countWrite(key);
        await backingStorage.removeItem(key);
      }
    },
  };
}
