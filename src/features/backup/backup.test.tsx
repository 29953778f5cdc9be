import { fireEvent, screen } from 'expo-router/testing-library';
import { strFromU8, strToU8 } from 'fflate';
import { buildData, buildTask } from '@test/builders';
import { exportBytes, openTestStore } from '@test/exports';
import { press } from '@test/press';
import { advanceTimers, readSavedData, renderApp, setForeground } from '@test/render-app';

const data = buildData({ tasks: [buildTask({ title: 'Buy milk', dueDate: '2027-01-11' })] });

async function chooseFile(services, bytes) {
  services.documentPicker.choices.push({ name: 'pet-do-list.json', bytes });
  await press('Choose file');
}

async function relaunchAfter(damageStorage) {
  const services = await renderApp({ data });
  await setForeground(services, false);
  screen.unmount();
  await damageStorage(services.storage);
  await renderApp({ services });
}

it('exports while the membership has lapsed', async () => {
  const membership = { status: 'lapsed', expiresAt: 0 };
  const services = await renderApp({ data: { ...data, membership }, url: '/export' });
  await press('Export');
  const [{ name, bytes }] = services.sharing.sharedFiles;
  expect(name).toBe('pet-do-list-2027-01-11.json');
  expect(JSON.parse(strFromU8(bytes)).data.tasks).toMatchObject([{ title: 'Buy milk' }]);
});

it('says when an export cannot be written', async () => {
  const services = await renderApp({ data, url: '/export' });
  services.storage.state.setState({ remainingWriteCount: 0 });
  await press('Export');
  expect(screen.getByText('The export didn’t finish')).toBeOnTheScreen();
});

it('names the value that makes a file invalid', async () => {
  const json = strFromU8(await exportBytes(await openTestStore(data), 'json'));
  const services = await renderApp({ data, url: '/restore' });
  await chooseFile(services, strToU8(json.replace('"dueDate":"2027-01-11"', '"dueDate":"soon"')));
  expect(screen.getByText(/your tasks can’t be read \(item 1, dueDate\)/)).toBeOnTheScreen();
});

it('keeps the data when the user declines the restore', async () => {
  const bytes = await exportBytes(await openTestStore(buildData()), 'json');
  const services = await renderApp({ data, url: '/restore' });
  await chooseFile(services, bytes);
  await press('Restore');
  await press('Keep what I have');
  expect((await readSavedData(services)).tasks).toHaveLength(1);
});

it('restores from the first welcome step and opens Home', async () => {
  const bytes = await exportBytes(await openTestStore(data), 'json');
  const services = await renderApp();
  await press('Restore from export');
  await chooseFile(services, bytes);
  await press('Restore');
  await advanceTimers(0);
  expect(screen.getByText('Buy milk')).toBeOnTheScreen();
});

it('does not delete until the word is typed', async () => {
  await renderApp({ data, url: '/delete-data' });
  await press('Delete all data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELET');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('ends a deletion at the welcome flow', async () => {
  await renderApp({ data, url: '/delete-data' });
  await press('Delete all data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');
  await press('Delete everything');
  expect(screen).toHavePathname('/welcome');
});

it('offers on Home to recover corrupt tasks', async () => {
  await relaunchAfter((storage) => storage.setItem('tasks', '[{"id":"a","tit'));
  await press('Recover');
  expect(screen.getByText('Buy milk')).toBeOnTheScreen();
});

it('offers in the welcome flow to recover from the loss of every key', async () => {
  await relaunchAfter((storage) => storage.clear());
  await press('Recover');
  expect(screen.getByText('Buy milk')).toBeOnTheScreen();
});
