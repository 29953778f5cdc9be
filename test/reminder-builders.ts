import type { Reminder } from '@/core/domain/reminders/reminder';

/** A reminder with only a title. Its `externalId` defaults to its title. */
export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const title = overrides.title ?? 'Oat milk';
  return { externalId: title, title, priority: 0, ...overrides };
}
