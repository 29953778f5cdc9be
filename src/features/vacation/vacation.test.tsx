import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { buildData, buildMoment, buildTask, MONDAY_MORNING } from '@test/builders';
import { advanceTimers, readSavedData, relaunchApp, renderApp } from '@test/render-app';
import { setLocalTime } from '@test/test-store';
import type { FakeServices } from '@dev/fake-services';
import type { AppData } from '@/core/domain/app-data';
import { MINUTE_MS } from '@/core/domain/local-date';
import type { Task } from '@/core/domain/task';

const GREETING_TIMEOUT_MS = 2000;
const FRAME_TIMEOUT_MS = 50;
const CALL = buildTask({ title: 'Call', dueDate: '2027-01-12', priority: 'high' });
const SHOP = buildTask({ title: 'Shop', dueDate: '2027-01-13' });
const RECYCLE = buildTask({
  title: 'Recycle',
  dueDate: '2027-01-15',
  repeatRule: { kind: 'weekly', weekdays: [5] },
});

/** Away from Monday, January 11 through Sunday, January 17. */
function buildAwayData(tasks: Task[] = [], moment = MONDAY_MORNING): AppData {
  const period = { startedAt: MONDAY_MORNING.now, startsOn: '2027-01-11', endsOn: '2027-01-17' };
  return buildData({ tasks, vacation: { active: true, ...period, pastPeriods: [] } }, moment);
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function chooseDuration(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function readDueDates(services: FakeServices): Promise<(string | undefined)[]> {
  return (await readSavedData(services)).tasks.map((task) => task.dueDate);
}

describe('the setup screen', () => {
  function renderSetup(tasks: Task[] = []): Promise<FakeServices> {
    return renderApp({ data: buildData({ tasks }), url: '/vacation' });
  }

  function acceptMoveOffer(): void {
    fireEvent(screen.getByRole('switch', { name: 'Move to Mon, Jan 18' }), 'valueChange', true);
  }

  it.each([
    ['Today only', 'Away for today'],
    ['Two weeks', 'Away through Sun, Jan 24'],
    ['Until I’m back', 'Away until you’re back'],
  ])('starts %s and returns to Home', async (duration, expectedText) => {
    await renderSetup();
    chooseDuration(duration);
    pressButton('Start vacation');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  it('starts with a picked last day', async () => {
    const services = await renderSetup();
    chooseDuration('Pick a date');
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-01-20');
    pressButton('Done');
    pressButton('Start vacation');
    expect((await readSavedData(services)).vacation).toMatchObject({ endsOn: '2027-01-20' });
  });

  it('keeps "Today only" valid when midnight passes', async () => {
    setLocalTime('2027-01-11 23:59');
    const services = await renderSetup();
    chooseDuration('Today only');
    await advanceTimers(2 * MINUTE_MS);
    pressButton('Start vacation');
    expect((await readSavedData(services)).vacation).toMatchObject({ endsOn: '2027-01-12' });
  });

  it('moves no task unless the offer is accepted', async () => {
    const services = await renderSetup([CALL, RECYCLE]);
    expect(screen.getByText('2 tasks due in that time')).toBeOnTheScreen();
    pressButton('Start vacation');
    expect(await readDueDates(services)).toEqual(['2027-01-12', '2027-01-15']);
  });

  it('moves the tasks to the first day back when the offer is accepted', async () => {
    const services = await renderSetup([CALL, RECYCLE]);
    acceptMoveOffer();
    pressButton('Start vacation');
    expect(await readDueDates(services)).toEqual(['2027-01-18', '2027-01-18']);
  });

  it('undoes the move', async () => {
    const services = await renderSetup([CALL, RECYCLE]);
    acceptMoveOffer();
    pressButton('Start vacation');
    pressButton('Undo');
    expect(await readDueDates(services)).toEqual(['2027-01-12', '2027-01-15']);
  });
});

describe('while away', () => {
  it('changes the last day', async () => {
    const services = await renderApp({ data: buildAwayData() });
    pressButton('Change last day');
    chooseDuration('Two weeks');
    expect((await readSavedData(services)).vacation).toMatchObject({ endsOn: '2027-01-24' });
  });

  it('moves the tasks to the first day back', async () => {
    const services = await renderApp({ data: buildAwayData([CALL]), url: '/vacation' });
    pressButton('Move to Mon, Jan 18');
    expect(await readDueDates(services)).toEqual(['2027-01-18']);
  });

  it.each(['/', '/vacation'])('ends by hand from %s', async (url) => {
    await renderApp({ data: buildAwayData(), url });
    pressButton('I’m back');
    expect(await screen.findByText('Buddy is calm')).toBeOnTheScreen();
  });

  it('ends at midnight while the app is open', async () => {
    setLocalTime('2027-01-17 23:59');
    await renderApp({ data: buildAwayData([], buildMoment('2027-01-17 23:59')) });
    await advanceTimers(2 * MINUTE_MS);
    expect(screen.getByText('Buddy is calm')).toBeOnTheScreen();
  });
});

describe('the welcome-back sheet', () => {
  function querySheet() {
    return screen.queryByRole('heading', { name: 'Welcome back' });
  }

  function getSheetQueries() {
    return within(screen.getByLabelText('Welcome back'));
  }

  function pressSheetButton(name: string): void {
    fireEvent.press(getSheetQueries().getByRole('button', { name }));
  }

  async function renderReturn(data: AppData, url = '/'): Promise<FakeServices> {
    setLocalTime('2027-01-18 09:00');
    const services = await renderApp({ data, url });
    await advanceTimers(GREETING_TIMEOUT_MS);
    return services;
  }

  it('waits for the greeting on Home', async () => {
    setLocalTime('2027-01-18 09:00');
    await renderApp({ data: buildAwayData([CALL]) });
    expect(querySheet()).toBeNull();
    await advanceTimers(GREETING_TIMEOUT_MS);
    expect(querySheet()).toBeOnTheScreen();
  });

  it('stays closed when no task came due', async () => {
    await renderReturn(buildAwayData());
    expect(querySheet()).toBeNull();
  });

  it('stays closed while another screen is focused', async () => {
    await renderReturn(buildAwayData([CALL]), '/vacation');
    expect(screen.queryByText('Welcome back', { includeHiddenElements: true })).toBeNull();
  });

  it('stays closed without access', async () => {
    await renderReturn({
      ...buildAwayData([CALL]),
      membership: { status: 'lapsed', expiresAt: 0 },
    });
    expect(querySheet()).toBeNull();
  });

  it('opens after three idle days', async () => {
    await renderReturn(buildData({ tasks: [CALL] }));
    expect(querySheet()).toBeOnTheScreen();
  });

  it.each([
    ['Move to today', ['2027-01-18', '2027-01-18', '2027-01-18']],
    ['Spread over the week', ['2027-01-18', '2027-01-19', '2027-01-20']],
    ['Leave as they are', ['2027-01-12', '2027-01-13', '2027-01-15']],
    ['Close', ['2027-01-12', '2027-01-13', '2027-01-15']],
  ])('applies "%s" and closes', async (label, expectedDates) => {
    const services = await renderReturn(buildAwayData([CALL, SHOP, RECYCLE]));
    pressSheetButton(label);
    expect(await readDueDates(services)).toEqual(expectedDates);
    expect(querySheet()).toBeNull();
  });

  it('does not open again after it was answered', async () => {
    const services = await renderReturn(buildAwayData([CALL]));
    pressSheetButton('Leave as they are');
    await advanceTimers(FRAME_TIMEOUT_MS);
    await relaunchApp(services);
    await advanceTimers(GREETING_TIMEOUT_MS);
    expect(querySheet()).toBeNull();
  });

  it('skips a repeating task with no Completion', async () => {
    const services = await renderReturn(buildAwayData([CALL, RECYCLE]));
    pressSheetButton('Skip Recycle');
    pressSheetButton('Move to today');
    expect(screen.getByText('1 task moved to today, 1 skipped')).toBeOnTheScreen();
    expect(await readSavedData(services)).toMatchObject({
      tasks: [{ dueDate: '2027-01-18' }, { dueDate: '2027-01-22' }],
      completions: [],
    });
  });

  it('takes back a skip', async () => {
    const services = await renderReturn(buildAwayData([RECYCLE]));
    pressSheetButton('Skip Recycle');
    pressSheetButton('Keep Recycle');
    pressSheetButton('Leave as they are');
    expect(await readDueDates(services)).toEqual(['2027-01-15']);
  });

  it('restores moves and skips on undo, and opens again', async () => {
    const services = await renderReturn(buildAwayData([CALL, RECYCLE]));
    pressSheetButton('Skip Recycle');
    pressSheetButton('Spread over the week');
    await advanceTimers(FRAME_TIMEOUT_MS);
    pressButton('Undo');
    expect(await readDueDates(services)).toEqual(['2027-01-12', '2027-01-15']);
    expect(querySheet()).toBeOnTheScreen();
  });

  it('moves nothing when undo precedes the next frame', async () => {
    const services = await renderReturn(buildAwayData([CALL]));
    pressSheetButton('Move to today');
    pressButton('Undo');
    await advanceTimers(FRAME_TIMEOUT_MS);
    expect(await readDueDates(services)).toEqual(['2027-01-12']);
    expect(querySheet()).toBeOnTheScreen();
  });

  it.each([
    [1, ['Call', 'Move to today']],
    [2, ['Move to today', 'Call']],
  ])('orders the tasks and the choices at fontScale %d', async (fontScale, expectedTexts) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    await renderReturn(buildAwayData([CALL]));
    const texts = getSheetQueries().getAllByText(/^(Call|Move to today)$/);
    expect(texts.map(({ props }) => props.children)).toEqual(expectedTexts);
  });

  it('mounts only the visible rows of 350 tasks', async () => {
    const tasks = Array.from({ length: 350 }, (_, index) =>
      buildTask({ title: `Task ${index}`, dueDate: '2027-01-12' }),
    );
    await renderReturn(buildAwayData(tasks));
    const sheet = getSheetQueries();
    expect(sheet.getByText('350 tasks came due while you were away.')).toBeOnTheScreen();
    expect(sheet.getAllByText(/^Task \d+$/).length).toBeLessThan(50);
  });
});
