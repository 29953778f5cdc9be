import { fireEvent, screen } from 'expo-router/testing-library';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import { MONDAY_MORNING } from '@test/builders';
import {
  changeMembership,
  JOIN_YEARLY_LABEL,
  LAPSED_DATA,
  launchApp,
  MEMBER_DATA,
  NEW_USER_DATA,
  TASK,
} from '@test/membership';
import { press } from '@test/press';
import { advanceTimers, readSavedData, relaunchApp, renderApp } from '@test/render-app';
import { runRowAction, submitQuickAdd } from '@test/task-rows';
import { createTestServices } from '@test/test-store';

describe('check 6: with a lapsed membership', () => {
  it('check 6: the pet sleeps and the tasks are visible', async () => {
    await launchApp(LAPSED_DATA);
    expect(screen.getByText('Buddy is sleeping')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Call' })).toBeOnTheScreen();
  });

  it('check 6: "+" opens the Paywall', async () => {
    await launchApp(LAPSED_DATA, '/tasks');
    await press('New task');
    expect(screen.getByRole('heading', { name: 'Wake up Buddy' })).toBeOnTheScreen();
  });

  it('check 6: export works', async () => {
    const { sharing } = await launchApp(LAPSED_DATA, '/you');
    await press('Export data');
    await press('Export');
    await advanceTimers(1000);
    expect(Buffer.from(sharing.sharedFiles[0].bytes).toString()).toContain('Ask for Sam');
  });
});

describe('while lapsed', () => {
  it.each<[string, string, () => unknown]>([
    ['"Wake up"', '/', () => press('Wake up')],
    ['a check circle', '/', () => press('Call', 'checkbox')],
    ['a swipe to complete', '/tasks', () => runRowAction('Call', 'toggle')],
    ['a swipe to delete', '/tasks', () => runRowAction('Call', 'delete')],
    ['the row menu', '/tasks', () => runRowAction('Call', 'menu')],
    ['quick add', '/', () => submitQuickAdd('Read')],
    ['"Manage lists"', '/tasks', () => press('Manage lists')],
    ['"New list"', '/lists', () => press('New list')],
    ['"Start vacation"', '/vacation', () => press('Start vacation')],
    ['renaming the pet', '/you', () => press('Rename Buddy')],
    ['"New entry"', '/journal', () => press('New entry')],
    ['the Reminders import', '/you', () => press('Import from Reminders')],
  ])('%s opens the Paywall and changes no task', async (_, url, interact) => {
    const services = await launchApp(LAPSED_DATA, url);
    await interact();
    expect((await readSavedData(services)).tasks).toEqual([TASK]);
    expect(screen).toHavePathname('/paywall');
  });

  it.each(['/task/new', '/entry/new', '/reminders-import'])(
    'the link %s opens the Paywall',
    async (url) => {
      await launchApp(LAPSED_DATA, url);
      expect(screen).toHavePathname('/paywall');
    },
  );

  it.each(['complete', 'snooze'] as const)(
    'a notification’s %s action opens the Paywall from a cold start',
    async (action) => {
      const item: NotificationItem = {
        id: 'reminder',
        kind: 'reminder',
        title: 'Call',
        body: '',
        date: '2027-01-11',
        time: '08:00',
        taskId: 'Call',
        occurrenceDate: '2027-01-11',
      };
      const services = await createTestServices(LAPSED_DATA);
      services.notifications.emit({ action, item });
      await renderApp({ services });
      expect((await readSavedData(services)).tasks).toEqual([TASK]);
      expect(screen).toHavePathname('/paywall');
    },
  );

  it('two refusals open one Paywall', async () => {
    await launchApp(LAPSED_DATA);
    const checkbox = screen.getByRole('checkbox', { name: 'Call' });
    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    await press('Close');
    expect(screen).toHavePathname('/');
  });

  it('a task’s notes can be read', async () => {
    await launchApp(LAPSED_DATA);
    await press('Call');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ask for Sam');
  });

  it('saving a task that a link opened opens the Paywall and changes nothing', async () => {
    const services = await launchApp(LAPSED_DATA, '/task/Call');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Write');
    await press('Save');
    expect((await readSavedData(services)).tasks).toEqual([TASK]);
    expect(screen).toHavePathname('/paywall');
  });

  it('a vacation can be ended', async () => {
    const vacation = {
      active: true,
      startedAt: MONDAY_MORNING.now,
      startsOn: '2027-01-11',
      pastPeriods: [],
    };
    const services = await launchApp({ ...LAPSED_DATA, vacation });
    await press('I’m back');
    expect((await readSavedData(services)).vacation.active).toBe(false);
  });
});

it('keeps the editor’s text under the Paywall, and saves it after a purchase', async () => {
  const services = await launchApp(MEMBER_DATA, '/task/new');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Read');
  await changeMembership(services.membership.revoke);
  await press('Save');
  await press(JOIN_YEARLY_LABEL);
  await press('Continue');
  await press('Save');
  expect((await readSavedData(services)).tasks).toMatchObject([
    { title: 'Call' },
    { title: 'Read' },
  ]);
});

it('launches without waiting for a slow store', async () => {
  await launchApp(MEMBER_DATA, '/', { isSlow: true });
  expect(screen.getByText('Buddy is calm')).toBeOnTheScreen();
});

it.each([
  ['2027-01-18 08:59', 'Buddy is calm'],
  ['2027-01-18 09:00', 'Buddy is sleeping'],
])('after "Later" on 01-11 at 09:00, a launch at %s shows "%s"', async (dateTime, label) => {
  await relaunchApp(await launchApp(NEW_USER_DATA), dateTime);
  expect(screen.getByText(label)).toBeOnTheScreen();
});
