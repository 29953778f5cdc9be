import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { createTestStore } from '@test/test-store';
import type { Task } from '@/core/domain/task';
import { sortLists } from '@/core/domain/task-list';
import type { AppStore } from './app-store';
import { addList, deleteList, moveList, restoreList, updateList } from './list-actions';
import { addTask, updateTask } from './task-actions';

const colorHex = '#6A9BD1';

async function createStoreWithLists(names: string[], tasks: Task[] = []) {
  const data = buildData({ tasks });
  const lists = names.map((name, index) => ({
    id: name,
    name,
    colorHex,
    sortOrder: index + 1,
    isInbox: false,
    createdAt: MONDAY_MORNING.now,
  }));
  return createTestStore({ ...data, lists: [...data.lists, ...lists] });
}

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `List ${index}`);
}

function getListNames(store: AppStore) {
  return sortLists(store.getState().data.lists).map((list) => list.name);
}

function getTaskListIds(store: AppStore) {
  return store.getState().data.tasks.map((task) => task.listId);
}

describe('addList', () => {
  it('adds a trimmed name at the end', async () => {
    const store = await createStoreWithLists(['Work']);
    addList(store, { name: '  Home ', colorHex });
    expect(getListNames(store)).toEqual(['Inbox', 'Work', 'Home']);
  });

  it.each([' ', 'x'.repeat(41), ' INBOX', 'CAFE\u0301'])('refuses the name "%s"', async (name) => {
    const store = await createStoreWithLists(['Café']);
    expect(addList(store, { name, colorHex })).toBeUndefined();
  });

  it('refuses the 51st list', async () => {
    const store = await createStoreWithLists(createNames(48));
    addList(store, { name: '50th', colorHex });
    addList(store, { name: '51st', colorHex });
    expect(getListNames(store).slice(49)).toEqual(['50th']);
  });

  it('is refused without a membership', async () => {
    const membership = { status: 'lapsed', expiresAt: 0 } as const;
    const store = await createTestStore(buildData({ membership }));
    expect(addList(store, { name: 'Home', colorHex })).toBeUndefined();
  });
});

describe('updateList', () => {
  it('accepts the list’s own name in another case', async () => {
    const store = await createStoreWithLists(['work']);
    updateList(store, 'work', { name: 'Work', colorHex });
    expect(getListNames(store)).toEqual(['Inbox', 'Work']);
  });

  it('refuses the name of another list', async () => {
    const store = await createStoreWithLists(['Work', 'Home']);
    expect(updateList(store, 'Work', { name: 'home', colorHex })).toBe(false);
  });
});

it.each([
  ['A', 3, ['Inbox', 'B', 'C', 'A']],
  ['C', 0, ['C', 'Inbox', 'A', 'B']],
  ['A', -1, ['Inbox', 'A', 'B', 'C']],
  ['A', 4, ['Inbox', 'A', 'B', 'C']],
])('moveList of %s to index %i gives %j', async (listId, targetIndex, expected) => {
  const store = await createStoreWithLists(['A', 'B', 'C']);
  moveList(store, listId, targetIndex);
  expect(getListNames(store)).toEqual(expected);
});

describe('deleteList', () => {
  it('moves tasks of every status to Inbox', async () => {
    const tasks = (['open', 'completed', 'deleted'] as const).map((status) =>
      buildTask({ title: status, status, listId: 'Work' }),
    );
    const store = await createStoreWithLists(['Work'], tasks);
    deleteList(store, 'Work');
    expect(getTaskListIds(store)).toEqual(['inbox', 'inbox', 'inbox']);
  });

  it('refuses Inbox', async () => {
    const store = await createStoreWithLists([]);
    deleteList(store, 'inbox');
    expect(getListNames(store)).toEqual(['Inbox']);
  });
});

describe('restoreList', () => {
  const TASK = buildTask({ listId: 'Work' });

  it('returns the list to its position', async () => {
    const store = await createStoreWithLists(['Work', 'Home']);
    restoreList(store, deleteList(store, 'Work')!);
    expect(getListNames(store)).toEqual(['Inbox', 'Work', 'Home']);
  });

  it('takes back only its own tasks from Inbox', async () => {
    const store = await createStoreWithLists(['Work'], [TASK]);
    const removal = deleteList(store, 'Work')!;
    addTask(store, { title: 'Call Grandma' });
    restoreList(store, removal);
    expect(getTaskListIds(store)).toEqual(['Work', 'inbox']);
  });

  it('leaves a task that was moved again', async () => {
    const store = await createStoreWithLists(['Work', 'Home'], [TASK]);
    const removal = deleteList(store, 'Work')!;
    updateTask(store, TASK.id, { listId: 'Home' });
    restoreList(store, removal);
    expect(getTaskListIds(store)).toEqual(['Home']);
  });

  it('moves the tasks to a new list of the same name', async () => {
    const store = await createStoreWithLists(['Work'], [TASK]);
    const removal = deleteList(store, 'Work')!;
    const listId = addList(store, { name: 'work', colorHex });
    restoreList(store, removal);
    expect(getTaskListIds(store)).toEqual([listId]);
  });

  it('is refused when there are 50 lists again', async () => {
    const store = await createStoreWithLists(createNames(49));
    const removal = deleteList(store, 'List 0')!;
    addList(store, { name: 'Home', colorHex });
    expect(restoreList(store, removal)).toBe(false);
  });
});
