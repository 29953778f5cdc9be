import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressDevControls } from './app';
import { pressButton } from './feedback';

export interface SavedFile {
  name: string;
  buffer: Buffer;
}

export async function downloadExport(page: Page, label: string): Promise<SavedFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, label)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function chooseFile(page: Page, file: SavedFile, label = 'Choose file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, label)]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Leaves the foreground, which writes a backup, then presses a dev control and relaunches. */
export async function damageStorage(page: Page, label: string) {
  await pressDevControls(page, 'Leave and return');
  await page.waitForFunction(() => localStorage.getItem('pendingChanges') === null);
  await pressDevControls(page, label);
  await page.reload();
}
