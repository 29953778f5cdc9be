import { hasAccess } from '@/core/domain/access';
import { DAY_MS } from '@/core/domain/local-date';
import type { Entitlement, Membership } from '@/core/domain/membership';
import { createInbox } from '@/core/domain/task-list';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import {
  getScheduled,
  launchStore,
  relaunchStore,
  waitForSync,
  type RunningApp,
} from '@test/running-app';
import { createTestServices } from '@test/test-store';
import type { AppStore } from './app-store';
import { addEntry, deleteEntry, updateEntry } from './journal-actions';
import { addList, deleteList, moveList, restoreList, updateList } from './list-actions';
import { purchaseMembership, refreshEntitlement } from './membership-actions';
import { snoozeReminder } from './notification-actions';
import { renamePet } from './pet-actions';
import { importReminders } from './reminders-actions';
import {
  addTask,
  completeTask,
  deleteTask,
  reopenTask,
  rescheduleTasks,
  restoreTask,
  updateTask,
} from './task-actions';
import { changeVacationEnd, startVacation } from './vacation-actions';

const NOW = MONDAY_MORNING.now;
const MONTHLY_ID = 'com.example.petdolist.monthly';
const ACTIVE: Membership = { status: 'active', expiresAt: NOW + DAY_MS };
const LAPSED: Membership = { status: 'lapsed', expiresAt: NOW - 10 * DAY_MS };
const WORK_LIST = { ...createInbox(NOW), id: 'work', name: 'Work', sortOrder: 1, isInbox: false };

async function launchWith(membership: Membership, moodScore = 50): Promise<RunningApp> {
  const tasks = [buildTask({ title: 'Call', dueDate: '2027-01-12', reminderOn: true })];
  const lists = [createInbox(NOW), WORK_LIST];
  return launchStore(
    await createTestServices(buildData({ membership, lists, tasks, pet: { moodScore } })),
  );
}

function isAccessible({ store }: RunningApp): boolean {
  return hasAccess(store.getState().data, Date.now());
}

async function emitUpdate(app: RunningApp, entitlement: Entitlement): Promise<void> {
  app.services.membership.state.setState({ entitlement });
  await waitForSync();
}

describe('access', () => {
  it.each([
    [3 * DAY_MS - 1, true],
    [3 * DAY_MS, false],
  ])('%i ms after expiresAt is %s', (elapsedMs, expected) => {
    expect(hasAccess(buildData({ membership: ACTIVE }), NOW + DAY_MS + elapsedMs)).toBe(expected);
  });

  it.each([
    [7 * DAY_MS - 1, true],
    [7 * DAY_MS, false],
  ])('%i ms after "Later" is %s', (elapsedMs, expected) => {
    expect(hasAccess(buildData({ membership: { status: 'none' } }), NOW + elapsedMs)).toBe(
      expected,
    );
  });

  it.each([
    { isUnreachable: true, dayCount: 3.9, expected: true },
    { isUnreachable: true, dayCount: 4.1, expected: false },
    { isUnreachable: false, dayCount: 3.9, expected: true },
    { isUnreachable: false, dayCount: 4.1, expected: false },
  ])('follows the cache at a relaunch: %j', async ({ isUnreachable, dayCount, expected }) => {
    const app = await launchWith(ACTIVE);
    app.services.membership.state.setState({ isUnreachable });
    await relaunchStore(app, dayCount * DAY_MS);
    expect(isAccessible(app)).toBe(expected);
  });

  it('ends at once on a refund', async () => {
    const app = await launchWith(ACTIVE);
    app.services.membership.revoke();
    await waitForSync();
    expect(isAccessible(app)).toBe(false);
  });
});

describe('the cached entitlement', () => {
  it.each([
    ['an empty answer', { status: 'none' } as const],
    ['an earlier, expired transaction', LAPSED],
  ])('survives %s', async (_, entitlement) => {
    const app = await launchWith(ACTIVE);
    await emitUpdate(app, entitlement);
    expect(app.store.getState().data.membership).toMatchObject(ACTIVE);
  });

  it('takes a renewal from a transaction update', async () => {
    const app = await launchWith(ACTIVE);
    await emitUpdate(app, { status: 'active', expiresAt: NOW + 31 * DAY_MS });
    expect(app.store.getState().data.membership.expiresAt).toBe(NOW + 31 * DAY_MS);
  });

  it('is refreshed on foreground', async () => {
    const app = await launchWith(LAPSED);
    jest.spyOn(app.services.membership, 'getEntitlement').mockResolvedValue(ACTIVE);
    app.services.lifecycle.emit(true);
    await waitForSync();
    expect(isAccessible(app)).toBe(true);
  });

  it('ignores an answer that was requested before a purchase', async () => {
    const app = await launchWith(LAPSED);
    const refund = { ...LAPSED, revokedAt: NOW - DAY_MS };
    jest
      .spyOn(app.services.membership, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, refund)));
    void refreshEntitlement(app.store);
    await purchaseMembership(app.store, MONTHLY_ID);
    await jest.advanceTimersByTimeAsync(1000);
    expect(isAccessible(app)).toBe(true);
  });
});

describe('resubscribing', () => {
  it('lifts a low score to 50', async () => {
    const { store } = await launchWith(LAPSED, 32);
    await purchaseMembership(store, MONTHLY_ID);
    expect(store.getState().data.pet.moodScore).toBe(50);
  });

  it('offers a review from the day that access ended', async () => {
    const { store } = await launchWith(LAPSED);
    await purchaseMembership(store, MONTHLY_ID);
    expect(store.getState().data.pet.lastReturn).toMatchObject({
      reason: 'lapse',
      absentFrom: '2027-01-04',
      isReviewPending: true,
    });
  });

  it('is not a return during the grace period', async () => {
    const { store } = await launchWith({ status: 'lapsed', expiresAt: NOW - DAY_MS });
    await purchaseMembership(store, MONTHLY_ID);
    expect(store.getState().data.pet.lastReturn).toBeUndefined();
  });

  it('starts the notifications again', async () => {
    const app = await launchWith(LAPSED);
    expect(getScheduled(app)).toEqual([]);
    await purchaseMembership(app.store, MONTHLY_ID);
    await waitForSync();
    expect(getScheduled(app, 'reminder')).toHaveLength(1);
  });
});

const LIST = { name: 'Home', colorHex: '#79A98D' };
const ENTRY = { text: 'Sun', date: '2027-01-11' };
const OCCURRENCE = { taskId: 'Call', occurrenceDate: '2027-01-12' };

it.each<[string, (store: AppStore) => unknown]>([
  ['addTask', (store) => addTask(store, { title: 'Read' })],
  ['updateTask', (store) => updateTask(store, 'Call', { title: 'Write' })],
  ['deleteTask', (store) => deleteTask(store, 'Call')],
  ['restoreTask', (store) => restoreTask(store, 'Call')],
  ['rescheduleTasks', (store) => rescheduleTasks(store, new Map([['Call', '2027-01-13']]))],
  ['completeTask', (store) => completeTask(store, OCCURRENCE)],
  ['reopenTask', (store) => reopenTask(store, 'completion')],
  ['snoozeReminder', (store) => snoozeReminder(store, OCCURRENCE)],
  ['addList', (store) => addList(store, LIST)],
  ['updateList', (store) => updateList(store, 'inbox', LIST)],
  ['moveList', (store) => moveList(store, 'inbox', 1)],
  ['deleteList', (store) => deleteList(store, 'work')],
  [
    'restoreList',
    (store) => restoreList(store, { list: { ...WORK_LIST, id: 'old' }, taskIds: new Set() }),
  ],
  ['startVacation', (store) => startVacation(store, undefined)],
  ['changeVacationEnd', (store) => changeVacationEnd(store, '2027-01-20')],
  ['renamePet', (store) => renamePet(store, 'Mochi')],
  ['addEntry', (store) => addEntry(store, ENTRY)],
  ['updateEntry', (store) => updateEntry(store, 'entry', ENTRY)],
  ['deleteEntry', (store) => deleteEntry(store, 'entry')],
  ['importReminders', (store) => importReminders(store, [])],
])('refuses %s while lapsed', async (_, runAction) => {
  const { store } = await launchWith(LAPSED);
  const { data } = store.getState();
  await runAction(store);
  expect(store.getState().data).toBe(data);
  expect(store.getState().refusedEditCount).toBe(1);
});
