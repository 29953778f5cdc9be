import * as z from 'zod/mini';
import { COLLECTION_NAMES, type AppData, type CollectionName } from '@/core/domain/app-data';
import type { IdentifiedRecord } from '@/core/domain/records';

const identifiedRecordSchema = z.looseObject({ id: z.string() });

interface RecordChanges {
  upserts: IdentifiedRecord[];
  removedIds: string[];
}
/** Record changes for an array collection, or the new value of a single-object collection. */
export type CollectionChange = RecordChanges | { value: unknown };
export type Changes = Partial<Record<CollectionName, CollectionChange>>;

export const changesSchema: z.ZodMiniType<Changes> = z.partialRecord(
  z.enum(COLLECTION_NAMES),
  z.union([
    z.object({ upserts: z.array(identifiedRecordSchema), removedIds: z.array(z.string()) }),
    z.object({ value: z.looseObject({}) }),
  ]),
);

/** Records are immutable, so a record that kept its identity is unchanged. */
function diffRecords(previous: IdentifiedRecord[], current: IdentifiedRecord[]): RecordChanges {
  const previousRecords = new Set(previous.filter((record, index) => record !== current[index]));
  const movedRecords = current.filter((record, index) => record !== previous[index]);
  const movedIds = new Set(movedRecords.map((record) => record.id));
  return {
    upserts: movedRecords.filter((record) => !previousRecords.has(record)),
    removedIds: [...previousRecords].map((record) => record.id).filter((id) => !movedIds.has(id)),
  };
}

export function diffData(previous: AppData, current: AppData): Changes {
  const changes: Changes = {};
  for (const name of COLLECTION_NAMES) {
    const previousValue = previous[name];
    const value = current[name];
    if (value === previousValue) continue;
    changes[name] =
      Array.isArray(previousValue) && Array.isArray(value)
        ? diffRecords(previousValue, value)
        : { value };
  }
  return changes;
}

/** Keeps the order of `records`. Applying `changes` twice gives the same result as once. */
function applyRecordChanges(
  records: IdentifiedRecord[],
  changes: RecordChanges,
): IdentifiedRecord[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const id of changes.removedIds) recordsById.delete(id);
  for (const record of changes.upserts) recordsById.set(record.id, record);
  return [...recordsById.values()];
}

/** The result holds records from `change`, so the caller must validate it. */
export function applyChange(
  collection: AppData[CollectionName],
  change: CollectionChange,
): unknown {
  if ('value' in change) return change.value;
  return Array.isArray(collection) ? applyRecordChanges(collection, change) : collection;
}

function mergeChange(
  earlier: CollectionChange | undefined,
  later: CollectionChange,
): CollectionChange {
  if (!earlier || 'value' in earlier || 'value' in later) return later;
  return {
    upserts: applyRecordChanges(earlier.upserts, later),
    // Removals are applied before upserts, so an ID can be in both.
    removedIds: [...new Set([...earlier.removedIds, ...later.removedIds])],
  };
}

/** The changes that have the effect of `earlier` followed by `later`. */
export function mergeChanges(earlier: Changes, later: Changes): Changes {
  const changes = { ...earlier };
  for (const name of COLLECTION_NAMES) {
    const change = later[name];
    if (change) changes[name] = mergeChange(earlier[name], change);
  }
  return changes;
}
