import { createStore, type StoreApi } from 'zustand';
import type { WidgetEvent } from '@/core/domain/widget/widget-event';
import type { WidgetEventFile, WidgetStore } from '@/core/services/widget-store/widget-store';

interface FakeWidgetStoreState {
  snapshotJson: string | null;
  eventFiles: WidgetEventFile[];
  reloadCount: number;
  canDeleteFiles: boolean;
}

export interface FakeWidgetStore extends WidgetStore {
  state: StoreApi<FakeWidgetStoreState>;
  /** Writes an event file, as a tap on a widget does. */
  writeEvent(event: WidgetEvent): void;
}

export function createFakeWidgetStore(): FakeWidgetStore {
  const state = createStore<FakeWidgetStoreState>(() => ({
    snapshotJson: null,
    eventFiles: [],
    reloadCount: 0,
    canDeleteFiles: true,
  }));
  return {
    state,
    readSnapshot: () => state.getState().snapshotJson ?? undefined,
    writeSnapshot(json) {
      state.setState(({ reloadCount }) => ({
        snapshotJson: json ?? null,
        reloadCount: reloadCount + 1,
      }));
    },
    readEventFiles: () => state.getState().eventFiles,
    deleteEventFiles(names) {
      const { eventFiles, canDeleteFiles } = state.getState();
      if (!canDeleteFiles) return;
      state.setState({ eventFiles: eventFiles.filter(({ name }) => !names.includes(name)) });
    },
    deleteAllEventFiles() {
      if (!state.getState().canDeleteFiles) throw new Error('Unable to delete file or directory');
      state.setState({ eventFiles: [] });
    },
    writeEvent(event) {
      const file = { name: `${event.id}.json`, text: JSON.stringify(event) };
      state.setState(({ eventFiles }) => ({ eventFiles: [...eventFiles, file] }));
    },
  };
}
