import { fireEvent, screen } from 'expo-router/testing-library';
import { buildData, buildTask } from '@test/builders';
import { advanceTimers, readSavedData, relaunchApp, renderApp } from '@test/render-app';
import type { FakeServices } from '@dev/fake-services';

const SYNC_TIMEOUT_MS = 1000;

async function renderHome(): Promise<FakeServices> {
  const tasks = [buildTask({ dueDate: '2027-01-12', dueTime: '11:00', reminderOn: true })];
  const services = await renderApp({ data: buildData({ tasks, pet: { moodScore: 70 } }) });
  await advanceTimers(SYNC_TIMEOUT_MS);
  return services;
}

async function startVacation(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Vacation mode' }));
  fireEvent.press(screen.getByRole('button', { name: 'Start vacation' }));
  await advanceTimers(SYNC_TIMEOUT_MS);
}

it('check 5: the mood is away once vacation is on', async () => {
  await renderHome();
  await startVacation();
  expect(screen.getByText('Buddy is on vacation too')).toBeOnTheScreen();
});

it('check 5: no notifications are scheduled once vacation is on', async () => {
  const { notifications } = await renderHome();
  expect(notifications.state.getState().scheduled).not.toEqual([]);

  await startVacation();

  expect(notifications.state.getState().scheduled).toEqual([]);
});

it('check 5: the score does not change after a day on vacation', async () => {
  const services = await renderHome();
  await startVacation();
  const scoreAtStart = (await readSavedData(services)).pet.moodScore;

  await relaunchApp(services, '2027-01-12 13:00');

  expect(screen.getByRole('progressbar', { name: 'Mood' })).toHaveAccessibilityValue({ now: 70 });
  expect((await readSavedData(services)).pet.moodScore).toBe(scoreAtStart);
});

it('schedules notifications again on the first launch after the vacation', async () => {
  const services = await renderHome();
  await startVacation();

  await relaunchApp(services, '2027-01-18 07:00');
  await advanceTimers(SYNC_TIMEOUT_MS);

  expect(services.notifications.state.getState().scheduled).toContainEqual(
    expect.objectContaining({ kind: 'rundown', date: '2027-01-18' }),
  );
});
