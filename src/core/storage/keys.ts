/** The version of the stored and exported data format. */
export const FORMAT_VERSION = 1;

// Each collection is stored under its own name. These are the other keys.
export const FORMAT_VERSION_KEY = 'formatVersion';
export const PENDING_CHANGES_KEY = 'pendingChanges';

/** `tasks.bak` for `index` 1, then `tasks.bak.2`, `tasks.bak.3` and so on. */
export function getBakKey(key: string, index: number): string {
  return index === 1 ? `${key}.bak` : `${key}.bak.${index}`;
}
