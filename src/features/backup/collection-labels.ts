import { EXPORTED_NAMES, type ExportedName } from '@/core/domain/exported-data';
import { PENDING_CHANGES_KEY } from '@/core/storage/keys';

const COLLECTION_LABELS: Record<ExportedName, string> = {
  lists: 'lists',
  tasks: 'tasks',
  completions: 'history',
  pet: 'pet',
  petInteractions: 'history',
  journalEntries: 'journal',
  letters: 'letters',
  vacation: 'vacations',
  settings: 'settings',
};

/** What a storage key holds, as a word that follows "your". */
export function describeKey(key: PropertyKey): string {
  const name = EXPORTED_NAMES.find((candidate) => candidate === key);
  if (name) return COLLECTION_LABELS[name];
  if (key === 'membership') return 'membership status';
  return key === PENDING_CHANGES_KEY ? 'latest changes' : 'app preferences';
}

/** "tasks", "tasks and journal" or "lists, tasks and journal". */
export function describeKeys(keys: string[]): string {
  const labels = [...new Set(keys.map(describeKey))];
  const lastLabel = labels.pop();
  return [labels.join(', '), lastLabel].filter(Boolean).join(' and ');
}
