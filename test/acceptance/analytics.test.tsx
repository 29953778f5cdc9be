import { fireEvent, screen } from 'expo-router/testing-library';
import type { FakeServices } from '@dev/fake-services';
import { buildData } from '../builders';
import { press } from '../press';
import { readSavedData, relaunchApp, renderApp } from '../render-app';
import { pressCheckbox, submitQuickAdd, waitForRowExit } from '../task-rows';

async function switchAnalyticsOff(): Promise<void> {
  await press('You', 'tab');
  fireEvent(screen.getByRole('switch', { name: 'Anonymous analytics' }), 'valueChange', false);
  await press('Home', 'tab');
}

async function addAndCompleteTask(): Promise<void> {
  submitQuickAdd('Call the dentist');
  await waitForRowExit();
  pressCheckbox('Call the dentist');
  await waitForRowExit();
}

function getSentCounts({ analytics }: FakeServices) {
  return analytics.state.getState().requests.map(({ counts }) => counts);
}

it('check 11: with analytics off, no events leave the device', async () => {
  const services = await renderApp({ data: buildData() });
  await switchAnalyticsOff();
  await addAndCompleteTask();
  await relaunchApp(services);
  expect(getSentCounts(services)).toEqual([]);
});

it('check 11: events from before switching off do not leave either', async () => {
  const services = await renderApp({ data: buildData() });
  await addAndCompleteTask();
  await switchAnalyticsOff();
  await relaunchApp(services);
  expect(getSentCounts(services)).toEqual([]);
});

it('check 11: with analytics on, only event names and counts leave', async () => {
  const services = await renderApp({ data: buildData() });
  await addAndCompleteTask();
  await relaunchApp(services);
  expect(getSentCounts(services)).toEqual([{ task_added: 1, task_completed: 1 }]);
});

it('check 11: a lapsed user can switch analytics off', async () => {
  const services = await renderApp({
    data: buildData({ membership: { status: 'lapsed', expiresAt: 0 } }),
  });
  await switchAnalyticsOff();
  expect((await readSavedData(services)).settings.analyticsOn).toBe(false);
});
