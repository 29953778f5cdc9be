import { screen } from 'expo-router/testing-library';
import { buildData, buildTask } from '@test/builders';
import { advanceTimers, readSavedData, relaunchApp, renderApp } from '@test/render-app';
import { getRowTitles, pressButton, pressCheckbox, waitForRowExit } from '@test/task-rows';
import { GREETING_LINES } from '@/features/pet/speech/reaction-lines';

const MONDAY = '2027-01-11';
const mediumTask = buildTask({ title: 'Send the invoice', dueDate: MONDAY, effort: 'medium' });

function getMoodMeter() {
  return screen.getByRole('progressbar', { name: 'Mood' });
}

it('check 2: completing a medium task at score 50 gives 59 and saves the Completion', async () => {
  const services = await renderApp({ data: buildData({ tasks: [mediumTask] }) });

  pressCheckbox('Send the invoice');

  expect(getMoodMeter()).toHaveAccessibilityValue({ now: 59 });
  expect(await readSavedData(services)).toMatchObject({
    pet: { moodScore: 59 },
    completions: [{ taskId: 'Send the invoice', effortPoints: 3, via: 'app' }],
  });
});

it('check 2: undo within 5 s restores score 50 and the open task', async () => {
  const services = await renderApp({ data: buildData({ tasks: [mediumTask] }) });
  pressCheckbox('Send the invoice');
  await advanceTimers(4000);

  pressButton('Undo');

  expect(getRowTitles({ checked: false })).toEqual(['Send the invoice']);
  expect(await readSavedData(services)).toMatchObject({
    pet: { moodScore: 50 },
    tasks: [{ status: 'open' }],
    completions: [],
  });
});

it('check 3: a Monday and Thursday task completed on Monday is next due on Thursday', async () => {
  const repeatRule = { kind: 'weekly' as const, weekdays: [1, 4] };
  const tasks = [buildTask({ title: 'Go for a run', dueDate: MONDAY, repeatRule })];
  const services = await renderApp({ data: buildData({ tasks }), url: '/tasks' });

  pressCheckbox('Go for a run');
  await waitForRowExit();

  expect(screen.getByText('Inbox · Thu, Jan 14')).toBeOnTheScreen();
  expect((await readSavedData(services)).tasks).toMatchObject([{ dueDate: '2027-01-14' }]);
});

describe('after 48 hours closed at score 40', () => {
  async function reopenAfterTwoDays() {
    const data = buildData({ tasks: [mediumTask], pet: { moodScore: 40 } });
    await relaunchApp(await renderApp({ data }), '2027-01-13 09:00');
  }

  it('check 4: the score is 50', async () => {
    await reopenAfterTwoDays();
    expect(getMoodMeter()).toHaveAccessibilityValue({ now: 50 });
  });

  it('check 4: the pet greets the user', async () => {
    await reopenAfterTwoDays();
    expect(GREETING_LINES.idle.filter((line) => screen.queryByText(line))).toHaveLength(1);
  });

  it('check 4: no text mentions a streak or a missed day', async () => {
    await reopenAfterTwoDays();
    expect(screen.getByRole('heading', { name: 'From earlier' })).toBeOnTheScreen();
    expect(screen.queryByText(/streak|missed|overdue/i)).toBeNull();
  });
});
