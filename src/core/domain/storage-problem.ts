import * as z from 'zod/mini';

/** A collection that did not load whole. It is stored until the user answers the notice. */
export const storageProblemSchema = z.object({
  /** The storage key. */
  id: z.string(),
  /**
   * `corrupt` and `invalid-records`: the payload was copied to a `.bak` key.
   * `unavailable`: no copy exists, so the collection's key is not written.
   * `missing`: the key is gone, though it was stored.
   */
  kind: z.enum(['corrupt', 'invalid-records', 'unavailable', 'missing']),
});
export type StorageProblem = z.infer<typeof storageProblemSchema>;

export function isUnavailable(problems: StorageProblem[], collectionName: string): boolean {
  return problems.some(({ id, kind }) => id === collectionName && kind === 'unavailable');
}

export function hasProblem(problems: StorageProblem[], collectionName: string): boolean {
  return problems.some(({ id }) => id === collectionName);
}
