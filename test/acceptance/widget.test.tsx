import { act, screen } from 'expo-router/testing-library';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import { buildData, buildTask } from '@test/builders';
import { readSavedData, renderApp, setForeground } from '@test/render-app';
import { getRowTitles, waitForRowExit } from '@test/task-rows';
import { setLocalTime } from '@test/test-store';
import { completeOnWidget } from '@test/widget';

const data = buildData({
  tasks: [buildTask({ title: 'Send the invoice', dueDate: '2027-01-11', effort: 'medium' })],
});

it('check 9: a task completed on the medium widget is completed via "widget" at launch', async () => {
  const services = await renderApp({ data });
  await setForeground(services, false);
  screen.unmount();

  completeOnWidget(services, 'Send the invoice');
  await renderApp({ services });

  expect(getRowTitles({ checked: true })).toEqual(['Send the invoice']);
  expect(await readSavedData(services)).toMatchObject({
    tasks: [{ status: 'completed' }],
    completions: [{ taskId: 'Send the invoice', via: 'widget' }],
  });
});

it('check 9: the completion shows on Home when the app returns to the foreground', async () => {
  const services = await renderApp({ data });
  await setForeground(services, false);

  completeOnWidget(services, 'Send the invoice');
  await setForeground(services, true);
  await waitForRowExit();

  expect(getRowTitles({ checked: true })).toEqual(['Send the invoice']);
  expect(screen.getByRole('progressbar', { name: 'Mood' })).toHaveAccessibilityValue({ now: 59 });
});

it('applies a widget completion before a notification tap that precedes the foreground', async () => {
  const tasks = [...data.tasks, buildTask({ title: 'Call Sam', dueDate: '2027-01-10' })];
  const item: NotificationItem = {
    id: 'reminder',
    kind: 'reminder',
    title: 'Send the invoice',
    body: '',
    date: '2027-01-11',
    time: '10:00',
    taskId: 'Send the invoice',
    occurrenceDate: '2027-01-11',
  };
  const services = await renderApp({ data: buildData({ tasks }) });
  await setForeground(services, false);
  setLocalTime('2027-01-11 11:00');
  completeOnWidget(services, 'Send the invoice');

  setLocalTime('2027-01-11 13:00');
  act(() => services.notifications.emit({ action: 'complete', item }));
  await setForeground(services, true);

  // 50 + 9 at 11:00, less two hours of decay, with no noon penalty.
  expect(await readSavedData(services)).toMatchObject({
    completions: [{ via: 'widget' }],
    pet: { moodScore: expect.closeTo(55) },
  });
});
