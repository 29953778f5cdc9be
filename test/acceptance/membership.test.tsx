import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { AppData } from '@/core/domain/app-data';
import { DAY_MS } from '@/core/domain/local-date';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import type { FakeServices } from '@dev/fake-services';
import { SLOW_DELAY_MS } from '@dev/membership.fake';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { press } from '@test/press';
import { advanceTimers, readSavedData, relaunchApp, renderApp } from '@test/render-app';
import { runRowAction, submitQuickAdd } from '@test/task-rows';
import { createTestServices } from '@test/test-store';

type StoreState = Partial<ReturnType<FakeServices['membership']['state']['getState']>>;

const NOW = MONDAY_MORNING.now;
const TASK = buildTask({ title: 'Call', notes: 'Ask for Sam', dueDate: '2027-01-11' });
const MEMBER = buildData({ tasks: [TASK] });
const NEWCOMER: AppData = { ...MEMBER, membership: { status: 'none' } };
const LAPSED: AppData = {
  ...MEMBER,
  membership: { status: 'lapsed', expiresAt: NOW - 4 * DAY_MS },
};
const JOIN_YEARLY = 'Join for $29.99 a year';

async function launchApp(data: AppData, url = '/', storeState: StoreState = {}) {
  const services = await createTestServices(data);
  services.membership.state.setState(storeState);
  return renderApp({ services, url });
}

async function changeStore(change: () => void) {
  act(change);
  await advanceTimers(0);
}

describe('check 6: with a lapsed membership', () => {
  it('check 6: the pet sleeps and the tasks are visible', async () => {
    await launchApp(LAPSED);
    expect(screen.getByText('Buddy is sleeping')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Call' })).toBeOnTheScreen();
  });

  it('check 6: "+" opens the Paywall', async () => {
    await launchApp(LAPSED, '/tasks');
    await press('New task');
    expect(screen.getByRole('heading', { name: 'Wake up Buddy' })).toBeOnTheScreen();
  });

  it('check 6: export works', async () => {
    const { sharing } = await launchApp(LAPSED, '/you');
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
    const services = await launchApp(LAPSED, url);
    await interact();
    expect((await readSavedData(services)).tasks).toEqual([TASK]);
    expect(screen).toHavePathname('/paywall');
  });

  it.each(['/task/new', '/entry/new', '/reminders-import'])(
    'the link %s opens the Paywall',
    async (url) => {
      await launchApp(LAPSED, url);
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
      const services = await createTestServices(LAPSED);
      services.notifications.emit({ action, item });
      await renderApp({ services });
      expect((await readSavedData(services)).tasks).toEqual([TASK]);
      expect(screen).toHavePathname('/paywall');
    },
  );

  it('two refusals open one Paywall', async () => {
    await launchApp(LAPSED);
    const checkbox = screen.getByRole('checkbox', { name: 'Call' });
    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    await press('Close');
    expect(screen).toHavePathname('/');
  });

  it('a task’s notes can be read', async () => {
    await launchApp(LAPSED);
    await press('Call');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ask for Sam');
  });

  it('saving a task that a link opened opens the Paywall and changes nothing', async () => {
    const services = await launchApp(LAPSED, '/task/Call');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Write');
    await press('Save');
    expect((await readSavedData(services)).tasks).toEqual([TASK]);
    expect(screen).toHavePathname('/paywall');
  });

  it('a vacation can be ended', async () => {
    const vacation = { active: true, startedAt: NOW, startsOn: '2027-01-11', pastPeriods: [] };
    const services = await launchApp({ ...LAPSED, vacation });
    await press('I’m back');
    expect((await readSavedData(services)).vacation.active).toBe(false);
  });
});

it('keeps the editor’s text under the Paywall, and saves it after a purchase', async () => {
  const services = await launchApp(MEMBER, '/task/new');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Read');
  await changeStore(services.membership.revoke);
  await press('Save');
  await press(JOIN_YEARLY);
  await press('Continue');
  await press('Save');
  expect((await readSavedData(services)).tasks).toMatchObject([
    { title: 'Call' },
    { title: 'Read' },
  ]);
});

it('launches without waiting for a slow store', async () => {
  await launchApp(MEMBER, '/', { isSlow: true });
  expect(screen.getByText('Buddy is calm')).toBeOnTheScreen();
});

it.each([
  ['2027-01-18 08:59', 'Buddy is calm'],
  ['2027-01-18 09:00', 'Buddy is sleeping'],
])('after "Later" on 01-11 at 09:00, a launch at %s shows "%s"', async (dateTime, label) => {
  await relaunchApp(await launchApp(NEWCOMER), dateTime);
  expect(screen.getByText(label)).toBeOnTheScreen();
});

describe('the Paywall', () => {
  it('advertises the trial to an eligible user', async () => {
    await launchApp(NEWCOMER, '/paywall');
    expect(
      screen.getByRole('radio', { name: 'Yearly, $29.99 a year, 2 weeks free, Save 37%' }),
    ).toBeChecked();
    expect(screen.getByText('2 weeks free, then $29.99 a year.')).toBeOnTheScreen();
  });

  it('does not mention a trial to an ineligible user', async () => {
    await launchApp(LAPSED, '/paywall');
    expect(screen.queryByText(/free|trial/i)).toBeNull();
  });

  it('buys the selected plan', async () => {
    const services = await launchApp(LAPSED, '/paywall');
    await press(/^Monthly/, 'radio');
    await press('Join for $3.99 a month');
    expect((await readSavedData(services)).membership).toMatchObject({
      status: 'active',
      productId: 'com.example.petdolist.monthly',
    });
  });

  it('wakes the pet on Home', async () => {
    await launchApp(LAPSED);
    await press('Wake up');
    await press(JOIN_YEARLY);
    await press('Continue');
    expect(screen.getByText('Buddy is calm')).toBeOnTheScreen();
  });

  it('can be closed while the plans load', async () => {
    await launchApp(LAPSED, '/paywall', { isSlow: true });
    expect(screen.getByRole('button', { name: 'Loading plans' })).toBeBusy();
    await press('Close');
    expect(screen).toHavePathname('/');
  });

  it('is busy during a slow purchase', async () => {
    await launchApp(LAPSED, '/paywall', { isSlow: true });
    await advanceTimers(SLOW_DELAY_MS);
    await press(JOIN_YEARLY);
    expect(screen.getByRole('button', { name: JOIN_YEARLY })).toBeBusy();
  });

  it('loads the plans on a retry', async () => {
    const { membership } = await launchApp(LAPSED, '/paywall', { isUnreachable: true });
    expect(screen.getByText('Plans aren’t available')).toBeOnTheScreen();
    membership.state.setState({ isUnreachable: false });
    await press('Try again');
    expect(screen.getByRole('button', { name: JOIN_YEARLY })).toBeOnTheScreen();
  });

  it.each<[string, StoreState, string]>([
    [JOIN_YEARLY, { purchaseOutcome: 'cancelled' }, 'Purchase canceled'],
    [JOIN_YEARLY, { purchaseOutcome: 'declined' }, 'That didn’t go through'],
    [JOIN_YEARLY, { purchaseOutcome: 'pending' }, 'Waiting for approval'],
    [JOIN_YEARLY, { isUnreachable: true }, 'Can’t reach the App Store'],
    ['Restore', {}, 'Nothing to restore'],
    ['Restore', { purchaseOutcome: 'cancelled' }, 'Restore didn’t finish'],
    ['Restore', { isUnreachable: true }, 'Can’t reach the App Store'],
  ])('on "%s" with %j says "%s" and keeps the status', async (button, storeState, title) => {
    const services = await launchApp(LAPSED, '/paywall');
    services.membership.state.setState(storeState);
    await press(button);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect((await readSavedData(services)).membership).toMatchObject(LAPSED.membership);
  });

  it('confirms a pending purchase when it is approved', async () => {
    const { membership } = await launchApp(LAPSED, '/paywall', { purchaseOutcome: 'pending' });
    await press(JOIN_YEARLY);
    await changeStore(membership.approvePendingPurchase);
    expect(screen.getByRole('heading', { name: 'Buddy is awake' })).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'https://example.com/terms'],
    ['Privacy', 'https://example.com/privacy'],
  ])('opens %s', async (name, url) => {
    const { links } = await launchApp(LAPSED, '/paywall');
    await press(name);
    expect(links.state.getState().openedUrls).toEqual([url]);
  });

  it('shows the address of a link that does not open', async () => {
    const { links } = await launchApp(LAPSED, '/paywall');
    links.state.setState({ canOpen: false });
    await press('Terms');
    expect(screen.getByText(/It’s at https:\/\/example.com\/terms/)).toBeOnTheScreen();
  });
});

describe('You', () => {
  it('says when the 7 free days end', async () => {
    await launchApp(NEWCOMER, '/you');
    expect(screen.getByText(/^Everything works until Jan 18, 2027/)).toBeOnTheScreen();
  });

  it('restores a membership', async () => {
    await launchApp(NEWCOMER, '/you', { entitlement: MEMBER.membership, isRestoreRequired: true });
    await press('Restore purchases');
    expect(screen.getByText('Active until Jan 11, 2028.')).toBeOnTheScreen();
  });

  it('opens the subscription sheet', async () => {
    const { membership } = await launchApp(MEMBER, '/you');
    await press('Manage subscription');
    expect(membership.state.getState().manageCount).toBe(1);
  });

  it('points to Settings when the subscription sheet does not open', async () => {
    await launchApp(MEMBER, '/you', { isUnreachable: true });
    await press('Manage subscription');
    expect(screen.getByText(/^The App Store didn’t open/)).toBeOnTheScreen();
  });
});
