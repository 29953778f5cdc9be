import type { AppData } from '@/core/domain/app-data';
import { appendList, getNextListColor, MAX_LIST_COUNT } from '@/core/domain/list-edits';
import { addDays, DAY_MS } from '@/core/domain/local-date';
import type { Moment } from '@/core/domain/moment';
import type { FakeServices } from '../fake-services';
import { createLargeData, createManyDueTodayData } from './bulk';
import { createMemberData } from './member-data';
import { createTypicalData } from './typical';

export interface Scenario {
  createData?: (moment: Moment) => AppData;
  configureFakes?: (services: FakeServices) => void | Promise<void>;
  /** For data that exceeds the browser's storage quota. It does not survive a reload. */
  isInMemory?: boolean;
}

function createVacationData(moment: Moment): AppData {
  const { now, today } = moment;
  return {
    ...createTypicalData(moment),
    vacation: {
      active: true,
      startedAt: now,
      startsOn: today,
      endsOn: addDays(today, 6),
      pastPeriods: [],
    },
  };
}

function createLapsedData(moment: Moment): AppData {
  const data = createTypicalData(moment);
  return {
    ...data,
    membership: { ...data.membership, status: 'lapsed', expiresAt: moment.now - 4 * DAY_MS },
  };
}

function createManyListsData(moment: Moment): AppData {
  let data = createTypicalData(moment);
  for (let count = data.lists.length + 1; count <= MAX_LIST_COUNT; count += 1) {
    const fields = { name: `Project ${count}`, colorHex: getNextListColor(data.lists) };
    data = appendList(data, `list-${count}`, fields, moment);
  }
  return data;
}

function createUpdatedData(moment: Moment): AppData {
  const data = createTypicalData(moment);
  return { ...data, settings: { ...data.settings, lastSeenVersion: '0.9.0' } };
}

/** The latest five Completions, which is too few for Insights. */
function createFewCompletionsData(moment: Moment): AppData {
  const data = createTypicalData(moment);
  const completions = data.completions.slice(-5);
  const taskIds = new Set(completions.map(({ taskId }) => taskId));
  const tasks = data.tasks.filter(({ id, status }) => status === 'open' || taskIds.has(id));
  return { ...data, tasks, completions, letters: [] };
}

export const SCENARIOS = {
  'first-launch': {},
  empty: { createData: createMemberData },
  typical: { createData: createTypicalData },
  vacation: { createData: createVacationData },
  lapsed: { createData: createLapsedData },
  'no-mail': {
    createData: createMemberData,
    configureFakes: ({ mail }) => mail.state.setState({ hasAccount: false }),
  },
  'few-completions': { createData: createFewCompletionsData },
  'after-update': { createData: createUpdatedData },
  'many-lists': { createData: createManyListsData },
  'many-due-today': { createData: createManyDueTodayData },
  'large-dataset': { createData: createLargeData, isInMemory: true },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return Object.hasOwn(SCENARIOS, name);
}
