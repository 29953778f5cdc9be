import { fireEvent, screen } from 'expo-router/testing-library';
import type { AppData } from '@/core/domain/app-data';
import type { Task } from '@/core/domain/task';
import { createInbox } from '@/core/domain/task-list';
import { buildData, buildTask } from './builders';
import { advanceTimers, renderApp } from './render-app';

const WORK_LIST = { ...createInbox(0), id: 'work', name: 'Work', sortOrder: 1, isInbox: false };

export function openNewTask(overrides: Partial<AppData> = {}, url = '/task/new') {
  return renderApp({ data: buildData({ lists: [createInbox(0), WORK_LIST], ...overrides }), url });
}

export function openTask(overrides: Partial<Task> = {}) {
  return openNewTask({ tasks: [buildTask({ id: 'task', ...overrides })] }, '/task/task');
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

export async function switchReminderOn() {
  fireEvent(screen.getByRole('switch', { name: 'Reminder' }), 'valueChange', true);
  await advanceTimers(0);
}
