import {
  appendList,
  createListRemoval,
  editList,
  removeList,
  reorderList,
  restoreRemovedList,
  type ListFields,
  type ListRemoval,
} from '@/core/domain/list-edits';
import type { AppStore } from './app-store';
import { editData } from './update-data';

/** Returns the new list's ID, or undefined if the edit was refused or invalid. */
export function addList(store: AppStore, fields: ListFields): string | undefined {
  const id = store.services.createId();
  return editData(store, (data, moment) => appendList(data, id, fields, moment)) ? id : undefined;
}

export function updateList(store: AppStore, listId: string, fields: ListFields): boolean {
  return editData(store, (data) => editList(data, listId, fields));
}

export function moveList(store: AppStore, listId: string, targetIndex: number): boolean {
  return editData(store, (data) => reorderList(data, listId, targetIndex));
}

/** Returns the argument for `restoreList`, or undefined if the list was not deleted. */
export function deleteList(store: AppStore, listId: string): ListRemoval | undefined {
  const removal = createListRemoval(store.getState().data, listId);
  return removal && editData(store, (data) => removeList(data, removal)) ? removal : undefined;
}

export function restoreList(store: AppStore, removal: ListRemoval): boolean {
  return editData(store, (data) => restoreRemovedList(data, removal));
}
