import type { AppStore } from './app-store';

/** Removes the snapshot and every event. Throws if the events cannot be deleted. */
export function clearWidgetData(store: AppStore): void {
  const { widgetStore } = store.services;
  widgetStore.writeSnapshot(undefined);
  widgetStore.deleteAllEventFiles();
}
