import type { AppData } from '@/core/domain/app-data';
import { addDays } from '@/core/domain/local-date';
import type { Moment } from '@/core/domain/moment';
import { PRIORITIES, type Task } from '@/core/domain/task';
import { createTask } from '@/core/domain/task-edits';
import { createHistory } from './history';
import { createLargeEntries } from './journal';
import { addLetters } from './letters';
import { createMemberData, createSampleLists } from './member-data';
import { createRandom, type Random } from './random';
import { SAMPLE_TASKS } from './sample-tasks';

const DUE_TODAY_COUNT = 200;
const LARGE_OPEN_COUNT = 2000;
const LARGE_EARLIER_COUNT = 150;
const LARGE_DAY_COUNT = 1000;
const LARGE_DAILY_COUNT = 10;

/** The first 200 are due today, the next 150 earlier, and the rest later or on no date. */
function getDayOffset(index: number, random: Random): number | undefined {
  if (index < DUE_TODAY_COUNT) return 0;
  if (index < DUE_TODAY_COUNT + LARGE_EARLIER_COUNT) return -2 - random.nextInt(60);
  return index % 5 === 0 ? undefined : 1 + random.nextInt(365);
}

function createOpenTasks(count: number, moment: Moment, random: Random): Task[] {
  return Array.from({ length: count }, (_, index) => {
    const sample = random.pickItem(SAMPLE_TASKS);
    const dayOffset = getDayOffset(index, random);
    const hasTime = dayOffset !== undefined && index % 4 === 3;
    return createTask(
      `open-${index}`,
      {
        ...sample,
        title: `${sample.title} ${index + 1}`,
        notes: index % 6 === 0 ? 'Check the details in the folder first.' : undefined,
        dueDate: dayOffset === undefined ? undefined : addDays(moment.today, dayOffset),
        dueTime: hasTime ? `${10 + random.nextInt(12)}:30` : undefined,
        reminderOn: hasTime,
        repeatRule: index % 20 === 1 ? { kind: 'daily' } : undefined,
        priority: random.pickItem(PRIORITIES),
      },
      { ...moment, now: moment.now - count + index },
    );
  });
}

export function createManyDueTodayData(moment: Moment): AppData {
  const data = createMemberData(moment);
  const tasks = createOpenTasks(DUE_TODAY_COUNT, moment, createRandom(200));
  return { ...data, lists: [...data.lists, ...createSampleLists(moment)], tasks };
}

/** 2,000 open tasks, 10,000 completed tasks and 20,000 Completions over 1,000 days. */
export function createLargeData(moment: Moment): AppData {
  const data = createMemberData(moment, LARGE_DAY_COUNT);
  const random = createRandom(2000);
  const openTasks = createOpenTasks(LARGE_OPEN_COUNT, moment, random);
  const dailyTasks = openTasks.filter((task) => task.repeatRule).slice(0, LARGE_DAILY_COUNT);
  const history = createHistory(moment, random, {
    dayCount: LARGE_DAY_COUNT,
    getTaskCount: () => LARGE_DAILY_COUNT,
    getRepeatingTasks: () => dailyTasks,
  });
  const sampleData = {
    ...data,
    lists: [...data.lists, ...createSampleLists(moment)],
    tasks: [...history.tasks, ...openTasks],
    completions: history.completions,
    journalEntries: createLargeEntries(moment),
  };
  return addLetters(sampleData, moment);
}
