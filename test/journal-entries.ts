import type { JournalEntry } from '@/core/domain/journal-entry';
import { MONDAY_MORNING } from './builders';

/** An entry of the test's first day. Its ID defaults to its text. */
export function buildEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  const { now, today } = MONDAY_MORNING;
  const text = overrides.text ?? 'A walk by the lake';
  return { id: text, date: today, text, createdAt: now, updatedAt: now, ...overrides };
}
