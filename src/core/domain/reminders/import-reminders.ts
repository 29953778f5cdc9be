import type { AppData } from '../app-data';
import {
  canAddList,
  createList,
  findListByName,
  getNextListColor,
  MAX_LIST_NAME_LENGTH,
} from '../list-edits';
import type { Moment } from '../moment';
import type { Task } from '../task';
import { createTask } from '../task-edits';
import { INBOX_ID, type TaskList } from '../task-list';
import { truncateText } from '../text';
import { convertReminder, type TaskAdjustment } from './convert-reminder';
import type { Reminder, ReminderList } from './reminder';

const UNTITLED_LIST_NAME = 'Reminders';

export interface ImportSource {
  list: ReminderList;
  reminders: Reminder[];
}

export type AdjustmentKind = TaskAdjustment | 'listNameTruncated' | 'listLimitReached';

/** Something that was shortened or not kept. `name` is the task's title or the list's name. */
export interface Adjustment {
  kind: AdjustmentKind;
  name: string;
}

export interface ImportResult {
  importedCount: number;
  duplicateCount: number;
  /** The number of reminders that were left out because they hold no text. */
  blankCount: number;
  /** The number of imported tasks by the ID of the list that received them. */
  countsByListId: Map<string, number>;
  adjustments: Adjustment[];
}

export function getReminderListName({ title }: ReminderList): string {
  return title.trim() || UNTITLED_LIST_NAME;
}

/** Adds each reminder that no task of any status came from. Returns `data` itself if none is new. */
export function applyImport(
  data: AppData,
  sources: ImportSource[],
  createId: () => string,
  moment: Moment,
): { data: AppData; result: ImportResult } {
  const externalIds = new Set(data.tasks.map((task) => task.externalId));
  const lists: TaskList[] = [...data.lists];
  const tasks: Task[] = [];
  const adjustments: Adjustment[] = [];
  const countsByListId = new Map<string, number>();
  let duplicateCount = 0;
  let blankCount = 0;

  function findOrAddList(source: ReminderList): string {
    const fullName = getReminderListName(source);
    const name = truncateText(fullName, MAX_LIST_NAME_LENGTH).trimEnd();
    const existingList = findListByName(lists, name);
    if (!existingList && !canAddList(lists)) {
      adjustments.push({ kind: 'listLimitReached', name: fullName });
      return INBOX_ID;
    }
    if (name !== fullName) adjustments.push({ kind: 'listNameTruncated', name: fullName });
    if (existingList) return existingList.id;
    const colorHex = source.colorHex ?? getNextListColor(lists);
    const list = createList(createId(), { name, colorHex }, lists, moment);
    lists.push(list);
    return list.id;
  }

  for (const { list, reminders } of sources) {
    // Resolved at the first new reminder, so a repeated import does not recreate a deleted list.
    let listId: string | undefined;
    for (const reminder of reminders) {
      const { externalId } = reminder;
      if (externalIds.has(externalId)) {
        duplicateCount += 1;
        continue;
      }
      const converted = convertReminder(reminder, moment.timeZone);
      if (!converted) {
        blankCount += 1;
        continue;
      }
      listId ??= findOrAddList(list);
      const task = createTask(createId(), { ...converted.input, listId }, moment);
      tasks.push({ ...task, source: 'reminders', externalId });
      externalIds.add(externalId);
      countsByListId.set(listId, (countsByListId.get(listId) ?? 0) + 1);
      adjustments.push(...converted.adjustments.map((kind) => ({ kind, name: task.title })));
    }
  }

  const importedCount = tasks.length;
  const result = { importedCount, duplicateCount, blankCount, countsByListId, adjustments };
  if (importedCount === 0) return { data, result };
  const nextLists = lists.length > data.lists.length ? lists : data.lists;
  return { data: { ...data, lists: nextLists, tasks: data.tasks.concat(tasks) }, result };
}
