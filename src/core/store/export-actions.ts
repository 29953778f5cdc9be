import { withHandle } from '@/core/storage/file-chunks';
import type { Job } from '@/core/storage/job';
import { clearTemporaryFiles } from '@/core/storage/replacement';
import { EXPORT_BASE_NAME, writeJsonExport, writeZipExport } from '@/core/storage/write-export';
import type { AppStore } from './app-store';
import { refreshTime } from './update-data';

/** `zip` includes the photos. */
export type ExportKind = 'json' | 'zip';

/**
 * Writes an export and resolves to its URI. It is not gated by membership. The file stays until the
 * next export, restore or launch, since an app that receives it can read it late.
 */
export async function createExport(store: AppStore, kind: ExportKind, job: Job): Promise<string> {
  const { files } = store.services;
  // `parseExport` relies on `pet.lastUpdated` being equal to `exportedAt`.
  refreshTime(store);
  const { data, moment } = store.getState();
  const document = { exportedAt: moment.now, data };
  const name = `${EXPORT_BASE_NAME}-${moment.today}.${kind}`;
  await clearTemporaryFiles(files);
  try {
    await withHandle(files.openWriter('temporary', name), (writer) =>
      kind === 'zip'
        ? writeZipExport(writer, document, job, files)
        : writeJsonExport(writer, document, job),
    );
  } catch (error) {
    await clearTemporaryFiles(files);
    throw error;
  }
  return files.getUri('temporary', name);
}
