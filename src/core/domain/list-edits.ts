import * as z from 'zod/mini';
import type { AppData } from './app-data';
import type { Moment } from './moment';
import { findRecord, removeRecord, updateRecord } from './records';
import type { Task } from './task';
import { INBOX_ID, LIST_COLORS, sortLists, type TaskList } from './task-list';
import { createTextSchema } from './text';

export const MAX_LIST_COUNT = 50;
export const MAX_LIST_NAME_LENGTH = 40;

/** The fields that the user can edit. */
export type ListFields = Pick<TaskList, 'name' | 'colorHex'>;

/** What `restoreRemovedList` needs to undo a removal. */
export interface ListRemoval {
  list: TaskList;
  taskIds: Set<string>;
}

function normalizeListName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

/** Names match ignoring case and surrounding spaces. */
export function findListByName(lists: TaskList[], name: string): TaskList | undefined {
  const normalizedName = normalizeListName(name);
  return lists.find((list) => normalizeListName(list.name) === normalizedName);
}

/** The rules for a list whose name must differ from those of `otherLists`. */
export function createListFormSchema(
  otherLists: TaskList[],
): z.ZodMiniType<ListFields, ListFields> {
  return z.object({
    name: createTextSchema(MAX_LIST_NAME_LENGTH, 'Give the list a name.').check(
      z.refine(
        (name) => !findListByName(otherLists, name),
        'You already have a list with this name.',
      ),
    ),
    colorHex: z.string(),
  });
}

export function canAddList(lists: TaskList[]): boolean {
  return lists.length < MAX_LIST_COUNT;
}

/** The first palette color among those that `lists` use least. */
export function getNextListColor(lists: TaskList[]): string {
  const countUses = (hex: string): number => lists.filter((list) => list.colorHex === hex).length;
  return LIST_COLORS.reduce((rarest, color) =>
    countUses(color.hex) < countUses(rarest.hex) ? color : rarest,
  ).hex;
}

/** A list that sorts after `lists`. It does not validate `fields`. */
export function createList(
  id: string,
  fields: ListFields,
  lists: TaskList[],
  { now }: Moment,
): TaskList {
  const sortOrder = Math.max(...lists.map((list) => list.sortOrder), 0) + 1;
  return { ...fields, id, sortOrder, isInbox: false, createdAt: now };
}

/** Returns `data` itself if `fields` are invalid or there are already `MAX_LIST_COUNT` lists. */
export function appendList(data: AppData, id: string, fields: ListFields, moment: Moment): AppData {
  const result = createListFormSchema(data.lists).safeParse(fields);
  if (!result.success || !canAddList(data.lists)) return data;
  return { ...data, lists: [...data.lists, createList(id, result.data, data.lists, moment)] };
}

/** Returns `data` itself if `fields` are invalid or the list does not exist. */
export function editList(data: AppData, listId: string, fields: ListFields): AppData {
  const result = createListFormSchema(removeRecord(data.lists, listId)).safeParse(fields);
  if (!result.success || !findRecord(data.lists, listId)) return data;
  return { ...data, lists: updateRecord<TaskList>(data.lists, listId, result.data) };
}

/** Moves a list to `targetIndex` in display order. Returns `data` itself if nothing moves. */
export function reorderList(data: AppData, listId: string, targetIndex: number): AppData {
  const lists = sortLists(data.lists);
  const index = lists.findIndex((list) => list.id === listId);
  if (index === -1 || index === targetIndex || !lists[targetIndex]) return data;
  lists.splice(targetIndex, 0, ...lists.splice(index, 1));
  return { ...data, lists: lists.map((list, sortOrder) => ({ ...list, sortOrder })) };
}

/** Undefined for Inbox and for a list that does not exist. It covers tasks of every status. */
export function createListRemoval(data: AppData, listId: string): ListRemoval | undefined {
  const list = findRecord(data.lists, listId);
  if (!list || list.isInbox) return undefined;
  const tasks = data.tasks.filter((task) => task.listId === listId);
  return { list, taskIds: new Set(tasks.map((task) => task.id)) };
}

function moveTasks(tasks: Task[], taskIds: Set<string>, fromId: string, toId: string): Task[] {
  return tasks.map((task) =>
    task.listId === fromId && taskIds.has(task.id) ? { ...task, listId: toId } : task,
  );
}

/** Removes the list and moves its tasks to Inbox. */
export function removeList(data: AppData, { list, taskIds }: ListRemoval): AppData {
  return {
    ...data,
    lists: removeRecord(data.lists, list.id),
    tasks: moveTasks(data.tasks, taskIds, list.id, INBOX_ID),
  };
}

/**
 * Brings back the list with its tasks that are still in Inbox. If its name has been reused, the
 * tasks go to that list. Returns `data` itself if there is no room for the list.
 */
export function restoreRemovedList(data: AppData, { list, taskIds }: ListRemoval): AppData {
  const existingList = findListByName(data.lists, list.name);
  if (!existingList && !canAddList(data.lists)) return data;
  return {
    ...data,
    lists: existingList ? data.lists : [...data.lists, list],
    tasks: moveTasks(data.tasks, taskIds, INBOX_ID, (existingList ?? list).id),
  };
}

/** The number of open tasks by list ID. A list with none has no entry. */
export function countOpenTasksByList(tasks: Task[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { status, listId } of tasks) {
    if (status === 'open') counts.set(listId, (counts.get(listId) ?? 0) + 1);
  }
  return counts;
}
