import { replaceLoneSurrogates } from '@/core/domain/text';
import { buildWidgetSnapshot, isSameSnapshot } from '@/core/domain/widget/build-snapshot';
import { widgetSnapshotSchema, type WidgetSnapshot } from '@/core/domain/widget/widget-snapshot';
import { parseJson } from '@/core/storage/read-collection';
import { readMoment, type AppStore } from './app-store';
import { saveNow } from './persistence';
import { subscribeToData } from './subscribe-to-data';
import { readWidgetEventFiles, type ParsedEventFile } from './widget-events';

/** No widget is visible while the app is, so this waits for a pause or for the app to leave. */
export const WIDGET_SYNC_DELAY_MS = 2000;

/** Undefined if `json` is missing, unreadable or of another version. */
export function parseSnapshot(json: string | undefined): WidgetSnapshot | undefined {
  return widgetSnapshotSchema.safeParse(json && parseJson(json)).data;
}

/** Swift's JSONDecoder rejects a whole document for one lone surrogate. */
function serializeSnapshot(snapshot: WidgetSnapshot): string {
  return JSON.stringify(snapshot, (_key, value: unknown) =>
    typeof value === 'string' ? replaceLoneSurrogates(value) : value,
  );
}

/** The files that have no further use: their event is handled, or they hold no valid event. */
function listFinishedFiles(store: AppStore): ParsedEventFile[] {
  const handledIds = new Set(store.getState().data.widgetState.handledEventIds);
  return readWidgetEventFiles(store).filter(({ event }) => !event || handledIds.has(event.id));
}

/** iOS budgets widget reloads, so a snapshot that shows nothing new is not written. */
function publishSnapshot(store: AppStore): void {
  const { clock, widgetStore } = store.services;
  const { data, locale } = store.getState();
  const eventIds = listFinishedFiles(store).flatMap(({ event }) => event?.id ?? []);
  const snapshot = buildWidgetSnapshot(data, readMoment(clock), locale, eventIds);
  const json = snapshot && serializeSnapshot(snapshot);
  const publishedJson = widgetStore.readSnapshot();
  if (json === publishedJson) return;
  const [published, current] = [publishedJson, json].map(parseSnapshot);
  if (!published || !current || !isSameSnapshot(published, current))
    widgetStore.writeSnapshot(json);
}

/** An event's file is deleted only once its effect is both saved and published. */
async function syncWidgets(store: AppStore): Promise<void> {
  const fileNames = listFinishedFiles(store).map(({ name }) => name);
  const canDeleteFiles = fileNames.length > 0 && (await saveNow(store));
  publishSnapshot(store);
  if (canDeleteFiles) store.services.widgetStore.deleteEventFiles(fileNames);
}

/** Keeps the published snapshot equal to the data, and deletes finished event files. */
export function startWidgetSync(store: AppStore): () => void {
  return subscribeToData(store, WIDGET_SYNC_DELAY_MS, () => void syncWidgets(store));
}
