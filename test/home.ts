import type { Task } from '@/core/domain/task';
import { buildData, buildTask } from './builders';
import { renderApp } from './render-app';

export const TODAY = '2027-01-11';
export const DAILY_TASK = buildTask({
  title: 'Stretch',
  dueDate: TODAY,
  effort: 'tiny',
  repeatRule: { kind: 'daily' },
});

export function buildTasks(count: number, dueDate: string): Task[] {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Task ${index + 1}`, dueDate }),
  );
}

export function renderHome(tasks: Task[]) {
  return renderApp({ data: buildData({ tasks }) });
}
