import type { AppData } from './app-data';
import type { Timestamp } from './moment';
import { findRecord } from './records';
import type { Task } from './task';
import { createInbox, INBOX_ID } from './task-list';

function repairTask(task: Task, listIds: Set<string>): Task {
  if (!listIds.has(task.listId)) return { ...task, listId: INBOX_ID, missingListId: task.listId };
  if (task.missingListId !== undefined && listIds.has(task.missingListId)) {
    return { ...task, listId: task.missingListId, missingListId: undefined };
  }
  return task;
}

/**
 * Recreates Inbox, moves tasks whose list is missing there, and moves them back once their list has
 * been recovered. A collection that needs no repair keeps its identity.
 */
export function repairLists(data: AppData, now: Timestamp): AppData {
  const lists = findRecord(data.lists, INBOX_ID) ? data.lists : [createInbox(now), ...data.lists];
  const listIds = new Set(lists.map((list) => list.id));
  const tasks = data.tasks.map((task) => repairTask(task, listIds));
  const hasChanges = tasks.some((task, index) => task !== data.tasks[index]);
  return { ...data, lists, tasks: hasChanges ? tasks : data.tasks };
}
