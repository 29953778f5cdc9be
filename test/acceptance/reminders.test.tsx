import { screen } from 'expo-router/testing-library';
import type { FakeReminders } from '@dev/reminders.fake';
import { buildData } from '@test/builders';
import { press } from '@test/press';
import { advanceTimers, readSavedData, renderApp, setForeground } from '@test/render-app';
import { createTestServices } from '@test/test-store';

type FakeState = Partial<ReturnType<FakeReminders['state']['getState']>>;

async function openImport(state: FakeState = {}) {
  const services = await createTestServices(buildData());
  services.reminders.state.setState(state);
  await renderApp({ services, url: '/you' });
  await press('Import from Reminders');
  return services;
}

async function importGroceries() {
  await press('Groceries, 3 reminders', 'checkbox');
  await press('Import 3 reminders');
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

it('check 7: the first import adds 3 reminders and the second skips 3 duplicates', async () => {
  const services = await openImport();
  await press('Continue');
  await importGroceries();
  expect(screen.getByLabelText('3 imported')).toBeOnTheScreen();

  await press('Back');
  await press('Import from Reminders');
  await importGroceries();
  expect(screen.getByLabelText('0 imported')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 duplicates skipped')).toBeOnTheScreen();
  const { tasks } = await readSavedData(services);
  expect(tasks.map(({ title }) => title)).toEqual(['Oat milk', 'Lemons', 'Coffee beans']);
});

it('check 8: denied permission shows the explainer and a link to Settings', async () => {
  const services = await openImport({ isPromptRefused: true });
  await press('Continue');
  expect(getHeading('Reminders access is off')).toBeOnTheScreen();
  await press('Open Settings');
  expect(services.systemSettings.state.getState().openCount).toBe(1);
});

it('explains the import before the system prompt', async () => {
  const services = await openImport();
  expect(getHeading('Bring your reminders along')).toBeOnTheScreen();
  expect(services.reminders.state.getState().permission).toBe('undetermined');
});

it('shows the lists on returning from Settings with access', async () => {
  const services = await openImport({ permission: 'denied' });
  await setForeground(services, false);
  services.reminders.state.setState({ permission: 'granted' });
  await setForeground(services, true);
  expect(getHeading('Which lists should come?')).toBeOnTheScreen();
});

it('says so when there are no lists', async () => {
  await openImport({ permission: 'granted', sampleName: 'No reminder lists' });
  expect(getHeading('No lists in Reminders')).toBeOnTheScreen();
});

it('cannot import until a list is chosen', async () => {
  await openImport({ permission: 'granted' });
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it.each([
  ['Repeat not kept', '“Order flowers for Mom’s birthday”'],
  ['Alert not kept', '“Pick up the framed photo”'],
  ['Notes shortened', '“Plan the lake weekend”'],
  ['List name shortened', '“Books and films that people keep recommending”'],
  ['Blank reminders left out', 'No title and no notes.'],
])('reports "%s" in the result', async (title, detail) => {
  await openImport({ permission: 'granted' });
  await press('Select all');
  await press('Import 11 reminders');
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(detail)).toBeOnTheScreen();
});

it('keeps the selection for the retry after a failed import', async () => {
  const services = await openImport({ permission: 'granted' });
  services.reminders.state.setState({ isFailing: true });
  await importGroceries();
  expect(getHeading('Reminders couldn’t be read')).toBeOnTheScreen();
  services.reminders.state.setState({ isFailing: false });
  await press('Try again');
  expect(screen.getByRole('checkbox', { name: 'Groceries, 3 reminders' })).toBeChecked();
});

describe('during a slow import', () => {
  async function startSlowImport() {
    const services = await openImport({ permission: 'granted' });
    services.reminders.state.setState({ isSlow: true });
    await press('Select all');
    await press('Import 11 reminders');
    return services;
  }

  it('shows which list is being read', async () => {
    await startSlowImport();
    await advanceTimers(3000);
    expect(screen.getByText('List 2 of 4')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('imports nothing after "%s"', async (label) => {
    const services = await startSlowImport();
    await advanceTimers(3000);
    await press(label);
    await advanceTimers(15_000);
    expect((await readSavedData(services)).tasks).toEqual([]);
  });
});

describe('while the membership has lapsed', () => {
  const data = buildData({ membership: { status: 'lapsed' } });

  it('opens the Paywall from the row in You', async () => {
    await renderApp({ data, url: '/you' });
    await press('Import from Reminders');
    expect(screen).toHavePathname('/paywall');
  });

  it('opens the Paywall from a link', async () => {
    await renderApp({ data, url: '/reminders-import' });
    expect(screen).toHavePathname('/paywall');
  });
});
