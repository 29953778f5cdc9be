import type { Completion } from '@/core/domain/completion';
import { addDays, HOUR_MS, MINUTE_MS, type LocalDate } from '@/core/domain/local-date';
import { toTimestamp, type Moment, type Timestamp } from '@/core/domain/moment';
import { getScoreGain, NEUTRAL_SCORE } from '@/core/domain/mood';
import { EFFORT_POINTS, type Task } from '@/core/domain/task';
import { createTask } from '@/core/domain/task-edits';
import type { Random } from './random';
import { SAMPLE_TASKS } from './sample-tasks';

/** Repeated values weight the distribution toward mid-morning and early evening. */
const COMPLETION_HOURS = [
  7, 8, 9, 9, 10, 10, 10, 10, 11, 11, 12, 14, 15, 16, 17, 18, 18, 18, 19, 21,
];

export interface History {
  tasks: Task[];
  completions: Completion[];
}

interface CompletionTime {
  completedAt: Timestamp;
  localDate: LocalDate;
  hourOfDay: number;
}

export function createCompletion(task: Task, time: CompletionTime): Completion {
  return {
    id: `completion-${task.id}-${time.localDate}`,
    taskId: task.id,
    ...time,
    effortPoints: EFFORT_POINTS[task.effort],
    via: 'app',
    occurrenceDate: time.localDate,
    previousDueDate: task.repeatRule && time.localDate,
    scoreBefore: NEUTRAL_SCORE,
    scoreDelta: getScoreGain(task.effort),
  };
}

interface HistoryOptions {
  dayCount: number;
  getTaskCount: () => number;
  /** The repeating tasks that were completed `dayOffset` days ago. */
  getRepeatingTasks: (dayOffset: number) => Task[];
}

/** Completed tasks and Completions, in time order, for the `dayCount` days before today. */
export function createHistory(moment: Moment, random: Random, options: HistoryOptions): History {
  const history: History = { tasks: [], completions: [] };
  for (let dayOffset = options.dayCount; dayOffset > 0; dayOffset -= 1) {
    const localDate = addDays(moment.today, -dayOffset);
    const noon = toTimestamp(localDate, '12:00', moment.timeZone);
    const createdMoment = { ...moment, now: noon - 12 * HOUR_MS };
    const pickTime = (): CompletionTime => {
      const hourOfDay = random.pickItem(COMPLETION_HOURS);
      return {
        localDate,
        hourOfDay,
        completedAt: noon + (hourOfDay - 12) * HOUR_MS + random.nextInt(60) * MINUTE_MS,
      };
    };
    for (let count = options.getTaskCount(); count > 0; count -= 1) {
      const input = { ...random.pickItem(SAMPLE_TASKS), dueDate: localDate };
      const task = createTask(`completed-${history.tasks.length}`, input, createdMoment);
      const time = pickTime();
      history.tasks.push({ ...task, status: 'completed', completedAt: time.completedAt });
      history.completions.push(createCompletion(task, time));
    }
    for (const task of options.getRepeatingTasks(dayOffset))
      history.completions.push(createCompletion(task, pickTime()));
  }
  history.completions.sort((first, second) => first.completedAt - second.completedAt);
  return history;
}
