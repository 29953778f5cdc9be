import { screen } from 'expo-router/testing-library';
import { buildData, buildTask } from '@test/builders';
import { readSavedData, renderApp, setForeground } from '@test/render-app';
import { getRowTitles, waitForRowExit } from '@test/task-rows';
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
