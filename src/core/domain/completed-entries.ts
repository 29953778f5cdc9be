import type { Completion } from './completion';
import type { Task } from './task';

export interface CompletedEntry {
  task: Task;
  completion: Completion;
  /** Only the latest Completion of a task can be reopened. */
  isLatest: boolean;
}

/** One entry for each of `completions` whose task has not been deleted, newest first. */
export function selectCompletedEntries(tasks: Task[], completions: Completion[]): CompletedEntry[] {
  const latestByTaskId = new Map<string, Completion>();
  for (const completion of completions) latestByTaskId.set(completion.taskId, completion);

  const tasksById = new Map<string, Task>();
  for (const task of tasks) {
    if (task.status !== 'deleted' && latestByTaskId.has(task.id)) tasksById.set(task.id, task);
  }

  const entries: CompletedEntry[] = [];
  for (const completion of completions) {
    const task = tasksById.get(completion.taskId);
    if (task)
      entries.push({ task, completion, isLatest: latestByTaskId.get(task.id) === completion });
  }
  // Reversing first puts the later record first among equal timestamps.
  return entries
    .reverse()
    .sort((first, second) => second.completion.completedAt - first.completion.completedAt);
}
