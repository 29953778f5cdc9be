export interface IdentifiedRecord {
  id: string;
}

export function findRecord<T extends IdentifiedRecord>(records: T[], id: string): T | undefined {
  return records.find((record) => record.id === id);
}

/** Returns a copy of `records` in which the record with `id` has `changes` applied. */
export function updateRecord<T extends IdentifiedRecord>(
  records: T[],
  id: string,
  changes: Partial<T>,
): T[] {
  return records.map((record) => (record.id === id ? { ...record, ...changes } : record));
}

export function removeRecord<T extends IdentifiedRecord>(records: T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
