import type { CompletedEntry } from '@/core/domain/completed-entries';
import { formatRelativeDate, type Locale } from '@/core/domain/format';
import { addDays, type LocalDate } from '@/core/domain/local-date';
import { getOccurrenceDate, type Task } from '@/core/domain/task';
import {
  createDueDateComparator,
  createPriorityComparator,
  selectOpenTasks,
} from '@/core/domain/task-selectors';
import { buildRowItems, type TaskItem } from './rows/task-items';
import { PRIORITY_LABELS } from './task-labels';

export type SortOrder = 'dueDate' | 'priority';

/** The due date sections in display order, and whether their rows need their own date. */
const DATE_SECTIONS = [
  { title: 'Today', isDateShown: false },
  { title: 'From earlier', isDateShown: true },
  { title: 'Tomorrow', isDateShown: false },
  { title: 'Later', isDateShown: true },
  { title: 'Anytime', isDateShown: false },
] as const;
type DateSectionTitle = (typeof DATE_SECTIONS)[number]['title'];

/** Groups are in order of first appearance. Hermes has no `Map.groupBy`. */
function groupRecords<T, Key>(records: T[], getKey: (record: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}

function buildSection(
  title: string,
  records: (Task | CompletedEntry)[],
  isDateShown: boolean,
): TaskItem[] {
  if (records.length === 0) return [];
  return [
    { type: 'heading', key: `heading-${title}`, title },
    ...buildRowItems(records, { isDateShown }),
  ];
}

function buildDueDateItems(tasks: Task[], today: LocalDate): TaskItem[] {
  const tomorrow = addDays(today, 1);
  const groups = groupRecords(tasks, (task): DateSectionTitle => {
    const date = getOccurrenceDate(task, today);
    if (date === undefined) return 'Anytime';
    if (date < today) return 'From earlier';
    if (date === today) return 'Today';
    return date === tomorrow ? 'Tomorrow' : 'Later';
  });
  return DATE_SECTIONS.flatMap(({ title, isDateShown }) =>
    buildSection(title, groups.get(title) ?? [], isDateShown),
  );
}

function buildPriorityItems(tasks: Task[]): TaskItem[] {
  return [...groupRecords(tasks, (task) => task.priority)].flatMap(([priority, group]) =>
    buildSection(`${priority === 'none' ? 'No' : PRIORITY_LABELS[priority]} priority`, group, true),
  );
}

export function selectSortedOpenTasks(tasks: Task[], order: SortOrder, today: LocalDate): Task[] {
  const createComparator = order === 'dueDate' ? createDueDateComparator : createPriorityComparator;
  return [...selectOpenTasks(tasks)].sort(createComparator(today));
}

/** `tasks` must already be sorted by `order`. */
export function buildOpenItems(tasks: Task[], order: SortOrder, today: LocalDate): TaskItem[] {
  return order === 'dueDate' ? buildDueDateItems(tasks, today) : buildPriorityItems(tasks);
}

/** One section for each day. `entries` must be newest first. */
export function buildCompletedItems(
  entries: CompletedEntry[],
  today: LocalDate,
  locale: Locale,
): TaskItem[] {
  return [...groupRecords(entries, (entry) => entry.completion.localDate)].flatMap(
    ([date, group]) => buildSection(formatRelativeDate(date, today, locale), group, false),
  );
}
