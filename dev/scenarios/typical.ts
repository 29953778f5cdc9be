import type { AppData } from '@/core/domain/app-data';
import { addDays, DAY_MS, getHour } from '@/core/domain/local-date';
import type { Moment } from '@/core/domain/moment';
import { createTask } from '@/core/domain/task-edits';
import { createCompletion, createHistory, type History } from './history';
import { createTypicalEntries } from './journal';
import { addLetters } from './letters';
import { createMemberData, createSampleLists } from './member-data';
import { createRandom } from './random';
import { SAMPLE_TASKS, TYPICAL_OPEN_TASKS } from './sample-tasks';

const DAY_COUNT = 35;

function createDoneToday(moment: Moment): History {
  const time = {
    completedAt: moment.now,
    localDate: moment.today,
    hourOfDay: getHour(moment.time),
  };
  const tasks = SAMPLE_TASKS.slice(0, 2).map((input, index) => ({
    ...createTask(`done-today-${index}`, { ...input, dueDate: moment.today }, moment),
    status: 'completed' as const,
    completedAt: moment.now,
  }));
  return { tasks, completions: tasks.map((task) => createCompletion(task, time)) };
}

/** Five weeks of use, with five open tasks due today. */
export function createTypicalData(moment: Moment): AppData {
  const data = createMemberData(moment, DAY_COUNT);
  const random = createRandom(35);
  const openTasks = TYPICAL_OPEN_TASKS.map(({ dayOffset, ...input }, index) => {
    const dueDate = dayOffset === undefined ? undefined : addDays(moment.today, dayOffset);
    return createTask(
      `open-${index}`,
      { ...input, dueDate },
      { ...moment, now: moment.now - DAY_COUNT * DAY_MS + index },
    );
  });
  const history = createHistory(moment, random, {
    dayCount: DAY_COUNT,
    getTaskCount: () => random.nextInt(4),
    getRepeatingTasks: (dayOffset) =>
      openTasks.filter(({ repeatRule }) =>
        repeatRule?.kind === 'daily'
          ? random.nextInt(4) > 0
          : repeatRule?.kind === 'everyN' && dayOffset % 3 === 0,
      ),
  });
  const doneToday = createDoneToday(moment);
  const sampleData = {
    ...data,
    lists: [...data.lists, ...createSampleLists(moment)],
    tasks: [...history.tasks, ...doneToday.tasks, ...openTasks],
    completions: [...history.completions, ...doneToday.completions],
    journalEntries: createTypicalEntries(moment),
    pet: { ...data.pet, moodScore: 65 },
  };
  return addLetters(sampleData, moment);
}
