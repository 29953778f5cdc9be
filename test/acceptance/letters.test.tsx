import { act, screen } from 'expo-router/testing-library';
import type { AppData } from '@/core/domain/app-data';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import type { FakeServices } from '@dev/fake-services';
import { buildCompletion, buildData, buildMoment, buildTask } from '@test/builders';
import { press } from '@test/press';
import {
  advanceTimers,
  readSavedData,
  relaunchApp,
  renderApp,
  setForeground,
} from '@test/render-app';
import { createTestServices, setLocalTime } from '@test/test-store';

const FOUR_COMPLETIONS = [
  buildCompletion('2027-01-12 10:00'),
  buildCompletion('2027-01-14 09:00'),
  buildCompletion('2027-01-14 15:00', { effortPoints: 5 }),
  buildCompletion('2027-01-16 11:00'),
];
const NOTICE: NotificationItem = {
  id: 'letter:2027-01-11',
  kind: 'letter',
  title: 'A letter from Buddy',
  body: '',
  date: '2027-01-17',
  time: '18:00',
  letterId: '2027-01-11',
};

/** `data` defaults to a user who started on Monday 2027-01-11 and completed four tasks that week. */
async function launchAt(
  dateTime: string,
  data: AppData = buildData({ completions: FOUR_COMPLETIONS }),
  url = '/',
): Promise<FakeServices> {
  setLocalTime(dateTime);
  const services = await renderApp({ data, url });
  await advanceTimers(1);
  return services;
}

/** The number of completions in each saved letter, by its `weekStart`. */
async function readCounts(services: FakeServices): Promise<[string, number][]> {
  const { letters } = await readSavedData(services);
  return letters.map(({ weekStart, stats }) => [weekStart, stats.completed]);
}

function buildVacationData(startsOn: string): AppData {
  const { now: startedAt } = buildMoment(`${startsOn} 09:00`);
  return buildData({
    completions: FOUR_COMPLETIONS,
    vacation: { active: true, startedAt, startsOn, endsOn: '2027-01-17', pastPeriods: [] },
  });
}

it('check 10: Home marks one unread letter after Sunday 18:00', async () => {
  await launchAt('2027-01-17 18:01');
  expect(screen.getByRole('button', { name: 'Letters' })).toHaveAccessibilityValue({
    text: '1 new letter',
  });
});

it('check 10: the letter shows the stats of the week', async () => {
  await launchAt('2027-01-17 18:01');
  await press('Letters');
  await press('New letter, Jan 11 – Jan 17');
  expect(screen.getByText(/you finished 4 things/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Finished: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Effort points: 11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best day: Thursday')).toBeOnTheScreen();
});

it('check 10: reopening does not create a second letter', async () => {
  const services = await launchAt('2027-01-17 18:01');
  await relaunchApp(services, '2027-01-17 21:00');
  expect(await readCounts(services)).toEqual([['2027-01-11', 4]]);
});

it('check 10: a first open on Tuesday writes the letter of the previous week', async () => {
  expect(await readCounts(await launchAt('2027-01-19 08:00'))).toEqual([['2027-01-11', 4]]);
});

it('check 10: three weeks of absence give letters for the active week and the latest', async () => {
  expect(await readCounts(await launchAt('2027-02-08 08:00'))).toEqual([
    ['2027-01-11', 4],
    ['2027-02-01', 0],
  ]);
});

it('check 10: a week fully on vacation gets no letter', async () => {
  const services = await launchAt('2027-01-18 08:00', buildVacationData('2027-01-11'));
  expect(await readCounts(services)).toEqual([]);
});

it('check 10: a week partly on vacation gets a letter', async () => {
  const services = await launchAt('2027-01-18 08:00', buildVacationData('2027-01-12'));
  expect(await readCounts(services)).toEqual([['2027-01-11', 4]]);
});

it('check 10: a Sunday evening completion goes into the next letter', async () => {
  const tasks = [buildTask({ dueDate: '2027-01-17' })];
  const services = await launchAt('2027-01-17 19:00', buildData({ tasks }));
  await press('Water the plants', 'checkbox');
  await relaunchApp(services, '2027-01-24 18:00');
  expect(await readCounts(services)).toEqual([
    ['2027-01-11', 0],
    ['2027-01-18', 1],
  ]);
});

it('check 10: the week at the turn of the year gets one letter', async () => {
  const completions = [buildCompletion('2026-12-31 23:30'), buildCompletion('2027-01-01 00:30')];
  const data = buildData({ completions }, buildMoment('2026-12-28 09:00'));
  expect(await readCounts(await launchAt('2027-01-03 18:00', data))).toEqual([['2026-12-28', 2]]);
});

it('check 10: a westward flight on Sunday evening repeats no letter and loses no completion', async () => {
  const tasks = [buildTask({ dueDate: '2027-01-17' })];
  const data = buildData({ tasks, completions: FOUR_COMPLETIONS });
  const services = await launchAt('2027-01-17 18:30', data);

  setLocalTime('2027-01-17 17:00', 'America/Los_Angeles');
  act(() => services.clock.state.setState({ timeZone: 'America/Los_Angeles' }));
  await press('Water the plants', 'checkbox');
  await relaunchApp(services, '2027-01-17 22:00');
  await relaunchApp(services, '2027-01-25 09:00');

  expect(await readCounts(services)).toEqual([
    ['2027-01-11', 4],
    ['2027-01-18', 1],
  ]);
});

it('writes the letter at 18:00 while the app is open', async () => {
  const services = await launchAt('2027-01-17 17:59');
  await advanceTimers(61_000);
  expect(await readCounts(services)).toEqual([['2027-01-11', 4]]);
});

it('keeps a letter read after a relaunch', async () => {
  const services = await launchAt('2027-01-17 18:01', undefined, '/letters/2027-01-11');
  await relaunchApp(services);
  await press('Letters');
  expect(screen.getByRole('button', { name: 'Letter, Jan 11 – Jan 17' })).toBeOnTheScreen();
});

it('lets a lapsed user read a letter', async () => {
  const membership = { status: 'lapsed' as const, expiresAt: buildMoment('2027-01-18 09:00').now };
  const services = await launchAt('2027-02-01 09:00', buildData({ membership }), '/letters');
  await press('New letter, Jan 11 – Jan 17');
  expect((await readSavedData(services)).letters).toMatchObject([{ read: true }]);
});

it('shows both days of a tie in the stats', async () => {
  const completions = [buildCompletion('2027-01-12 10:00'), buildCompletion('2027-01-15 10:00')];
  await launchAt('2027-01-17 18:01', buildData({ completions }), '/letters/2027-01-11');
  expect(screen.getByLabelText('Best days: Tue & Fri')).toBeOnTheScreen();
});

it('shows no stats in a week with no completions', async () => {
  await launchAt('2027-01-17 18:01', buildData(), '/letters/2027-01-11');
  expect(screen.getByText('Jan 11 – Jan 17, 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Finished')).toBeNull();
});

it('says in the empty archive when the first letter comes', async () => {
  await launchAt('2027-01-12 09:00', buildData(), '/letters');
  expect(
    screen.getByText(/Your first letter comes on Sunday, January 17 at 6:00\sPM\./),
  ).toBeOnTheScreen();
});

it('shows the not-found state for an unknown ID', async () => {
  await launchAt('2027-01-17 18:01', undefined, '/letters/unknown');
  expect(screen.getByText('That letter isn’t here')).toBeOnTheScreen();
});

describe('a tap on the letter notice', () => {
  it('opens the new letter from a cold start', async () => {
    const services = await createTestServices(buildData({ completions: FOUR_COMPLETIONS }));
    setLocalTime('2027-01-17 18:01');
    services.notifications.emit({ action: 'open', item: NOTICE });
    await renderApp({ services });
    await advanceTimers(1);
    expect(screen.getByLabelText('Finished: 4')).toBeOnTheScreen();
  });

  it('opens the new letter when it arrives before the foreground event', async () => {
    const services = await launchAt('2027-01-17 12:00');
    await setForeground(services, false);
    setLocalTime('2027-01-17 18:01');
    act(() => services.notifications.emit({ action: 'open', item: NOTICE }));
    expect(screen.queryByText('That letter isn’t here')).toBeNull();
    await setForeground(services, true);
    await advanceTimers(1);
    expect(screen.getByLabelText('Finished: 4')).toBeOnTheScreen();
  });

  it('opens the archive when the letter is not due in the current time zone', async () => {
    const services = await launchAt('2027-01-17 16:00');
    act(() => services.notifications.emit({ action: 'open', item: NOTICE }));
    expect(screen).toHavePathname('/letters');
  });
});
