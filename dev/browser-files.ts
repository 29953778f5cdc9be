import type { FakeFiles } from './files.fake';

const CACHE_NAME = 'dev-files';

/** The Cache API is absent on the phone and on an insecure origin. Files then stay in memory. */
function hasCacheApi(): boolean {
  return typeof caches !== 'undefined';
}

export async function clearBrowserFiles(): Promise<void> {
  if (hasCacheApi()) await caches.delete(CACHE_NAME);
}

/** Loads the files of an earlier run and saves each change. Returns the function that stops it. */
export async function persistBrowserFiles(files: FakeFiles): Promise<() => void> {
  if (!hasCacheApi()) return () => undefined;
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const response = await cache.match(request);
    if (response) files.contents.set(path, new Uint8Array(await response.arrayBuffer()));
  }
  let queue: Promise<unknown> = Promise.resolve();
  return files.subscribe((path, bytes) => {
    const url = `/${encodeURIComponent(path)}`;
    queue = queue.then<unknown>(() =>
      bytes ? cache.put(url, new Response(bytes.slice())) : cache.delete(url),
    );
  });
}
