import { fireEvent, screen } from 'expo-router/testing-library';
import type { AppData } from '@/core/domain/app-data';
import { createInbox } from '@/core/domain/task-list';
import { buildData, buildTask } from '@test/builders';
import { press } from '@test/press';
import { advanceTimers, readSavedData, renderApp } from '@test/render-app';

function buildLists(names: string[]) {
  const inbox = createInbox(0);
  return [
    inbox,
    ...names.map((name, index) => ({
      ...inbox,
      id: name,
      name,
      sortOrder: index + 1,
      isInbox: false,
    })),
  ];
}

function openLists(overrides: Partial<AppData> = {}) {
  const tasks = [
    buildTask({ title: 'Send the report', listId: 'Work' }),
    buildTask({ title: 'Book the room', listId: 'Work', status: 'completed' }),
  ];
  const data = buildData({ lists: buildLists(['Work']), tasks, ...overrides });
  return renderApp({ data, url: '/lists' });
}

async function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await advanceTimers(0);
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /, \d+ open$/ })
    .map((row) => row.props.accessibilityLabel);
}

it('counts only open tasks', async () => {
  await openLists();
  expect(getRowLabels()).toEqual(['Inbox, 0 open', 'Work, 1 open']);
});

it('creates a list in the first unused color', async () => {
  const services = await openLists();
  await press('New list');
  await typeName('Garden');
  await press('Create list');
  expect((await readSavedData(services)).lists[2]).toMatchObject({
    name: 'Garden',
    colorHex: '#DF7F67',
  });
});

it('renames and recolors a list', async () => {
  const services = await openLists();
  await press('Work, 1 open');
  await typeName('Studio');
  await press('Teal', 'radio');
  await press('Save');
  expect((await readSavedData(services)).lists[1]).toMatchObject({
    name: 'Studio',
    colorHex: '#4FB0AE',
  });
});

it.each([
  ['', 'Give the list a name.'],
  ['WORK', 'You already have a list with this name.'],
  ['x'.repeat(41), 'Keep it to 40 characters or fewer.'],
])('keeps the name "%s" beside its message', async (name, message) => {
  await openLists();
  await press('New list');
  await typeName(name);
  await press('Create list');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

it('keeps a typed name when closing is declined', async () => {
  await openLists();
  await press('New list');
  await typeName('Garden');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
});

it('disables "New list" at 50 lists', async () => {
  const names = Array.from({ length: 49 }, (_, index) => `List ${index}`);
  await openLists({ lists: buildLists(names), tasks: [] });
  expect(screen.getByLabelText('New list')).toBeDisabled();
});

it('reorders with the "Move up" accessibility action', async () => {
  await openLists();
  fireEvent(screen.getByRole('button', { name: 'Work, 1 open' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  expect(getRowLabels()).toEqual(['Work, 1 open', 'Inbox, 0 open']);
});

it('counts the tasks of a deleted list in Inbox', async () => {
  await openLists();
  await press('Work, 1 open');
  await press('Delete list');
  expect(getRowLabels()).toEqual(['Inbox, 1 open']);
});

it('brings back a deleted list with Undo', async () => {
  await openLists();
  await press('Work, 1 open');
  await press('Delete list');
  await press('Undo');
  expect(getRowLabels()).toEqual(['Inbox, 0 open', 'Work, 1 open']);
});

it('offers no deletion for Inbox', async () => {
  await openLists();
  await press('Inbox, 0 open');
  expect(screen.queryByRole('button', { name: 'Delete list' })).toBeNull();
});
