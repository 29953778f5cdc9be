import { screen } from 'expo-router/testing-library';
import { buildCompletion, buildData, buildMoment, buildTask, MONDAY_MORNING } from '@test/builders';
import { buildTasks, DAILY_TASK, renderHome, TODAY } from '@test/home';
import { advanceTimers, readSavedData, renderApp } from '@test/render-app';
import {
  getRowTitles,
  pressButton,
  pressCheckbox,
  runRowAction,
  waitForRowExit,
} from '@test/task-rows';
import { setLocalTime } from '@test/test-store';
import { DAY_MS, MINUTE_MS } from '@/core/domain/local-date';

describe('with nothing left for today', () => {
  it('invites the first task', async () => {
    await renderHome([]);
    expect(screen.getByText('Add your first task.')).toBeOnTheScreen();
  });

  it('points to the storage notice while tasks await recovery', async () => {
    await renderApp({ data: buildData({ storageProblems: [{ id: 'tasks', kind: 'corrupt' }] }) });
    expect(screen.getByText('Some tasks didn’t open')).toBeOnTheScreen();
  });

  it('says that nothing is due', async () => {
    await renderHome(buildTasks(1, '2027-01-12'));
    expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  });

  it('says that everything is done', async () => {
    await renderHome([DAILY_TASK]);
    pressCheckbox('Stretch');
    await waitForRowExit();
    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });
});

it('shows a task due tomorrow once midnight passes', async () => {
  setLocalTime('2027-01-11 23:59');
  const tasks = buildTasks(1, '2027-01-12');
  await renderApp({ data: buildData({ tasks }, buildMoment('2027-01-11 23:59')) });
  expect(getRowTitles({ checked: false })).toEqual([]);

  await advanceTimers(2 * MINUTE_MS);

  expect(getRowTitles({ checked: false })).toEqual(['Task 1']);
});

describe('completing', () => {
  it('completes once for two taps 200 ms apart', async () => {
    const services = await renderHome([DAILY_TASK]);

    pressCheckbox('Stretch');
    await advanceTimers(200);
    pressCheckbox('Stretch');

    const { completions, pet } = await readSavedData(services);
    expect(completions).toHaveLength(1);
    expect(pet.moodScore).toBeCloseTo(53);
  });

  it('keeps the checked row in place for a moment', async () => {
    await renderHome([DAILY_TASK]);
    pressCheckbox('Stretch');
    await advanceTimers(300);
    expect(getRowTitles({ checked: true })).toEqual(['Stretch']);
    expect(screen.queryByRole('heading', { name: 'Done today' })).toBeNull();
  });

  it('lists a repeating task under Done today', async () => {
    await renderHome([DAILY_TASK]);
    pressCheckbox('Stretch');
    await waitForRowExit();
    expect(screen.getByRole('heading', { name: 'Done today' })).toBeOnTheScreen();
    expect(getRowTitles({ checked: true })).toEqual(['Stretch']);
  });

  it('restores the row when Undo is pressed before it leaves', async () => {
    await renderHome([DAILY_TASK]);
    pressCheckbox('Stretch');
    pressButton('Undo');
    await waitForRowExit();
    expect(getRowTitles({ checked: false })).toEqual(['Stretch']);
  });

  it('removes Undo after 5 seconds', async () => {
    await renderHome([DAILY_TASK]);
    pressCheckbox('Stretch');
    await advanceTimers(5000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('leaves the row open while the membership has lapsed', async () => {
    const membership = { status: 'lapsed' as const, expiresAt: MONDAY_MORNING.now - 4 * DAY_MS };
    const services = await renderApp({ data: buildData({ tasks: [DAILY_TASK], membership }) });
    runRowAction('Stretch', 'toggle');
    expect(getRowTitles({ checked: true })).toEqual([]);
    expect((await readSavedData(services)).completions).toEqual([]);
  });
});

describe('Done today', () => {
  it('omits completions of earlier days', async () => {
    const completions = [buildCompletion('2027-01-10 20:00', { taskId: 'Stretch' })];
    await renderApp({ data: buildData({ tasks: [DAILY_TASK], completions }) });
    expect(getRowTitles({ checked: true })).toEqual([]);
  });

  it('reopens an unchecked task', async () => {
    const services = await renderHome([DAILY_TASK]);
    pressCheckbox('Stretch');
    await waitForRowExit();

    pressCheckbox('Stretch');
    await waitForRowExit();

    expect(await readSavedData(services)).toMatchObject({
      tasks: [{ dueDate: TODAY }],
      completions: [],
    });
  });
});

describe('From earlier', () => {
  it('shows the first five', async () => {
    await renderHome(buildTasks(7, '2027-01-08'));
    expect(getRowTitles({ checked: false })).toHaveLength(5);
  });

  it('shows the rest on request', async () => {
    await renderHome(buildTasks(7, '2027-01-08'));
    pressButton('Show all');
    expect(getRowTitles({ checked: false })).toHaveLength(7);
  });

  it('moves every task to today, including those not shown', async () => {
    await renderHome(buildTasks(7, '2027-01-08'));
    pressButton('Move to today');
    await waitForRowExit();
    expect(screen.getByText('7 left')).toBeOnTheScreen();
  });

  it('does not move a repeating task that was just completed', async () => {
    const repeatRule = { kind: 'everyN' as const, interval: 3 };
    const services = await renderHome([
      buildTask({ title: 'Run', dueDate: '2027-01-04', repeatRule }),
    ]);
    pressCheckbox('Run');
    pressButton('Move to today');
    expect((await readSavedData(services)).tasks).toMatchObject([{ dueDate: '2027-01-13' }]);
  });

  it('restores the due dates on Undo', async () => {
    const services = await renderHome(buildTasks(1, '2027-01-08'));
    pressButton('Move to today');
    pressButton('Undo');
    expect((await readSavedData(services)).tasks).toMatchObject([{ dueDate: '2027-01-08' }]);
  });
});

describe('Pick something small', () => {
  it('is not offered for five tasks', async () => {
    await renderHome(buildTasks(5, TODAY));
    expect(screen.queryByRole('button', { name: 'Pick something small' })).toBeNull();
  });

  it('highlights the lowest-effort task of six', async () => {
    await renderHome([...buildTasks(5, TODAY), DAILY_TASK]);
    pressButton('Pick something small');
    expect(screen.getByRole('button', { name: 'Stretch' })).toHaveTextContent(
      /Start with this one/,
    );
  });

  it('moves on to another task when pressed again', async () => {
    await renderHome(buildTasks(6, TODAY));
    pressButton('Pick something small');
    pressButton('Pick something small');
    expect(screen.getByRole('button', { name: 'Task 2' })).toHaveTextContent(/Start with this one/);
  });
});
