import { strToU8 } from 'fflate';
import type { AppData } from '@/core/domain/app-data';
import { EXPORTED_NAMES } from '@/core/domain/exported-data';
import type { JournalEntry } from '@/core/domain/journal-entry';
import { createExport, type ExportKind } from '@/core/store/export-actions';
import { openStore } from '@/core/store/open-store';
import { pickExport, restoreExport } from '@/core/store/restore-actions';
import type { FakeServices } from '@dev/fake-services';
import { buildEntry } from './journal-entries';
import { createTestServices, type TestStore } from './test-store';

/** The bytes of each photo by file name. */
export type Photos = Record<string, Uint8Array>;

export function buildPhotoEntry(text: string, photoFileName: string): JournalEntry {
  return buildEntry({ text, photoFileName });
}

export async function reopenStore(services: FakeServices): Promise<TestStore> {
  return { ...(await openStore(services)), services };
}

/** A store that holds `data` and exactly `photos`. Omit both for a fresh install. */
export async function openTestStore(data?: AppData, photos: Photos = {}): Promise<TestStore> {
  const services = await createTestServices(data);
  services.files.contents.clear();
  for (const [name, bytes] of Object.entries(photos))
    services.files.contents.set(`photos/${name}`, bytes);
  return reopenStore(services);
}

export async function exportBytes(store: TestStore, kind: ExportKind): Promise<Uint8Array> {
  return store.services.files.readUri(await createExport(store, kind, {}));
}

export async function restoreFile(store: TestStore, content: Uint8Array | string): Promise<void> {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  store.services.documentPicker.choices.push({ name: 'export', bytes });
  const picked = await pickExport(store, {});
  if (!picked) throw new Error('the fake picker returned no document');
  await restoreExport(store, picked, {});
}

/** The exported collections and the photos, for comparing two stores. */
export function getUserContent(store: TestStore): object {
  const { data } = store.getState();
  const photos = [...store.services.files.contents].filter(([path]) => path.startsWith('photos/'));
  return {
    ...Object.fromEntries(EXPORTED_NAMES.map((name) => [name, data[name]])),
    photos: Object.fromEntries(photos.map(([path, bytes]) => [path, bytes.join()])),
  };
}
