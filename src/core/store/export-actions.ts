import { withHandle } from '@/core/storage/file-chunks';
import type { Job } from '@/core/storage/job';
import { clearTemporaryFiles } from '@/core/storage/replacement';
import { EXPORT_BASE_NAME, writeJsonExport, writeZipExport } from '@/core/storage/write-export';
import { readMoment, type AppStore } from './app-store';

/** `zip` includes the photos. */
export type ExportKind = 'json' | 'zip';

/**
 * Writes an export and resolves to its URI. It is not gated by membership. The file stays until the
 * next export, restore or launch, since an app that receives it can read it late.
 */
export async function createExport(store: AppStore, kind: ExportKind, job: Job): Promise<string> {
  const { files, clock } = store.services;
  const { now, today } = readMoment(clock);
  const document = { exportedAt: now, data: store.getState().data };
  const name = `${EXPORT_BASE_NAME}-${today}.${kind}`;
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
