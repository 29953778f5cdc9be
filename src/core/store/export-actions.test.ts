import { buildData } from '@test/builders';
import { buildPhotoEntry, openTestStore } from '@test/exports';
import { createExport } from './export-actions';

function openStoreWithPhotos(photoCount: number, photoSize: number) {
  const names = Array.from({ length: photoCount }, (_, index) => `${index}.jpg`);
  return openTestStore(
    buildData({ journalEntries: names.map((name) => buildPhotoEntry(name, name)) }),
    Object.fromEntries(names.map((name) => [name, new Uint8Array(photoSize)])),
  );
}

it('holds at most 32 KiB of photo data that is read and not yet written', async () => {
  const store = await openStoreWithPhotos(5, 100_000);
  const { files } = store.services;
  const { openReader, openWriter } = files;
  let heldByteCount = 0;
  let peakByteCount = 0;
  files.openReader = (...path) => {
    const reader = openReader(...path);
    function read(offset: number, length: number) {
      heldByteCount += length;
      peakByteCount = Math.max(peakByteCount, heldByteCount);
      return reader.read(offset, length);
    }
    return { ...reader, read };
  };
  files.openWriter = (...path) => ({
    ...openWriter(...path),
    write: (bytes) => (heldByteCount = Math.max(heldByteCount - bytes.length, 0)),
  });

  await createExport(store, 'zip', {});

  expect(peakByteCount).toBe(32_768);
});

it('leaves no partial file when it is canceled', async () => {
  const store = await openStoreWithPhotos(1, 10);
  await expect(createExport(store, 'zip', { signal: { aborted: true } })).rejects.toThrow(
    'aborted',
  );
  expect(await store.services.files.list('temporary')).toEqual([]);
});
