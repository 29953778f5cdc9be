import { fireEvent, screen } from 'expo-router/testing-library';
import type { Completion } from '@/core/domain/completion';
import * as insightsModule from '@/core/domain/insights/insights';
import { buildData, buildTask } from '@test/builders';
import { buildCompletions } from '@test/completion-history';
import { press } from '@test/press';
import { readSavedData, renderApp } from '@test/render-app';
import { pressCheckbox, waitForRowExit } from '@test/task-rows';
import { createTestServices } from '@test/test-store';

const TASKS = [buildTask({ title: 'Call the dentist', dueDate: '2027-01-11' })];
const HISTORY = [
  ...buildCompletions(8, '2027-01-07 18:15', { effortPoints: 5 }),
  ...buildCompletions(6, '2027-01-11 07:30', { effortPoints: 1 }),
];

function openScreen(completions: Completion[], url = '/insights') {
  return renderApp({ data: buildData({ completions, tasks: TASKS }), url });
}

function getChart(name: RegExp) {
  return screen.getByRole('adjustable', { name });
}

describe('Insights', () => {
  it('shows the progress toward 14 completions', async () => {
    await openScreen(HISTORY.slice(0, 5));
    expect(screen.getByText('Still learning your rhythm.')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Tasks finished' })).toHaveAccessibilityValue({
      now: 5,
      max: 14,
    });
  });

  it('shows the charts after the 14th completion is made on Home', async () => {
    await openScreen(HISTORY.slice(1));
    await press('See today’s tasks');
    pressCheckbox('Call the dentist');
    await waitForRowExit();
    await press('Insights', 'tab');
    expect(screen.getByLabelText('All time: 14 tasks finished')).toBeOnTheScreen();
  });

  it('computes nothing while another tab is shown', async () => {
    await openScreen(HISTORY);
    await press('Home', 'tab');
    const buildInsights = jest.spyOn(insightsModule, 'buildInsights');
    pressCheckbox('Call the dentist');
    await waitForRowExit();
    expect(buildInsights).not.toHaveBeenCalled();
    await press('Insights', 'tab');
    expect(buildInsights).toHaveBeenCalledTimes(1);
  });

  it('keeps the total when the last 28 days are empty', async () => {
    await openScreen(buildCompletions(20, '2026-10-01 09:00'));
    expect(screen.getByText('20 tasks finished together')).toBeOnTheScreen();
  });

  it('summarizes each chart for VoiceOver', async () => {
    await openScreen(HISTORY);
    expect(getChart(/by hour/)).toHaveAccessibleName(/Most: 6 at 7\sAM and 8 at 6\sPM\.$/);
    expect(getChart(/by day/)).toHaveAccessibleName('Tasks finished by day this week. Today 6.');
  });

  it('steps through the bars with VoiceOver', async () => {
    await openScreen(HISTORY);
    const increment = { nativeEvent: { actionName: 'increment' } };
    fireEvent(getChart(/by day/), 'accessibilityAction', increment);
    fireEvent(getChart(/by day/), 'accessibilityAction', increment);
    expect(getChart(/by day/)).toHaveAccessibilityValue({ text: 'Tuesday: 0 tasks' });
  });

  it('follows the locale and its 24-hour clock', async () => {
    const services = await createTestServices(buildData({ completions: HISTORY }));
    services.clock.state.setState({ locale: { languageTag: 'de-DE', uses24HourClock: true } });
    await renderApp({ services, url: '/insights' });
    expect(screen.getByText('18:00')).toBeOnTheScreen();
    expect(screen.getByText('Mi')).toBeOnTheScreen();
  });

  it('shows three observations when more are true', async () => {
    await openScreen(HISTORY);
    expect(screen.getAllByRole('article')).toHaveLength(3);
  });
});

describe('the suggested time', () => {
  it('follows the effort', async () => {
    await openScreen(HISTORY, '/task/new');
    expect(screen.getByRole('button', { name: /^Suggested time: 7:00\sAM$/ })).toBeOnTheScreen();
    await press('Large', 'radio');
    expect(screen.getByRole('button', { name: /^Suggested time: 6:00\sPM$/ })).toBeOnTheScreen();
  });

  it('makes an undated task due tomorrow when the hour has passed', async () => {
    const services = await openScreen(HISTORY, '/task/new');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Stretch');
    await press(/^Suggested time/);
    await press('Save');
    expect((await readSavedData(services)).tasks.at(-1)).toMatchObject({
      dueDate: '2027-01-12',
      dueTime: '07:00',
    });
  });

  it('is absent while Insights is learning', async () => {
    await openScreen(HISTORY.slice(1), '/task/new');
    expect(screen.queryByRole('button', { name: /^Suggested time/ })).toBeNull();
  });
});
