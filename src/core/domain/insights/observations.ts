import type { AppData } from '../app-data';
import type { Completion } from '../completion';
import { getWeekday, type LocalDate } from '../local-date';
import { findRecord } from '../records';
import { EFFORT_POINTS, type Task } from '../task';
import { getDayIndex } from '../variants';
import { MIN_DATA_POINT_COUNT } from './hours';

const MAX_OBSERVATION_COUNT = 3;
const WEEKEND_DAYS = [0, 6];

export type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

/** `count` is the number of Completions that the observation is about. */
export type Observation = { count: number } & (
  | { kind: 'partOfDay'; partOfDay: PartOfDay }
  /** For `weekday`, `date` is any date on that weekday. */
  | { kind: 'weekday' | 'fullestDay'; date: LocalDate }
  | { kind: 'list' | 'routine'; name: string }
  | { kind: 'weekend' | 'tinyTasks' | 'largeTasks' | 'highPriority' | 'early' | 'widget' }
);

interface Entry extends Completion {
  weekday: number;
  /** Absent for a deleted task, so that its title is never shown. */
  task?: Task;
}

type TaskData = Pick<AppData, 'tasks' | 'lists'>;

function getPartOfDay(hour: number): PartOfDay {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

function createEntries(completions: Completion[], tasks: Task[]): Entry[] {
  const taskIds = new Set(completions.map(({ taskId }) => taskId));
  const namedTasks = tasks.filter(({ id, status }) => taskIds.has(id) && status !== 'deleted');
  const tasksById = new Map(namedTasks.map((task) => [task.id, task]));
  const dates = new Set(completions.map(({ localDate }) => localDate));
  const weekdaysByDate = new Map([...dates].map((date) => [date, getWeekday(date)]));
  return completions.map((completion) => ({
    ...completion,
    weekday: weekdaysByDate.get(completion.localDate) ?? getWeekday(completion.localDate),
    task: tasksById.get(completion.taskId),
  }));
}

interface Group {
  firstEntry: Entry;
  count: number;
}

/** The entries grouped by `getKey`, largest group first. An undefined key skips its entry. */
function rankGroups(entries: Entry[], getKey: (entry: Entry) => unknown): Group[] {
  const groups = new Map<unknown, Group>();
  for (const entry of entries) {
    const key = getKey(entry);
    if (key === undefined) continue;
    const group = groups.get(key) ?? { firstEntry: entry, count: 0 };
    group.count += 1;
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => second.count - first.count);
}

/** Undefined on a tie, where "the most" would be untrue. */
function findLargestGroup(entries: Entry[], getKey: (entry: Entry) => unknown): Group | undefined {
  const [largest, second] = rankGroups(entries, getKey);
  return largest?.count === second?.count ? undefined : largest;
}

function observePartOfDay(entries: Entry[]): Observation | undefined {
  const group = findLargestGroup(entries, ({ hourOfDay }) => getPartOfDay(hourOfDay));
  if (!group) return undefined;
  const partOfDay = getPartOfDay(group.firstEntry.hourOfDay);
  return { kind: 'partOfDay', count: group.count, partOfDay };
}

function observeDay(entries: Entry[], kind: 'weekday' | 'fullestDay'): Observation | undefined {
  const field = kind === 'weekday' ? 'weekday' : 'localDate';
  const group = findLargestGroup(entries, (entry) => entry[field]);
  return group && { kind, count: group.count, date: group.firstEntry.localDate };
}

function observeList(entries: Entry[], lists: TaskData['lists']): Observation | undefined {
  const group = findLargestGroup(entries, ({ task }) => task?.listId);
  const list = group?.firstEntry.task && findRecord(lists, group.firstEntry.task.listId);
  // Inbox is the default, so its lead says nothing about the user.
  if (!list || list.isInbox) return undefined;
  return { kind: 'list', count: group.count, name: list.name };
}

function observeRoutine(entries: Entry[]): Observation | undefined {
  const [group] = rankGroups(entries, ({ task }) => (task?.repeatRule ? task.id : undefined));
  const task = group?.firstEntry.task;
  return task && { kind: 'routine', count: group.count, name: task.title };
}

function isEarly({ localDate, occurrenceDate }: Entry): boolean {
  return occurrenceDate !== undefined && localDate < occurrenceDate;
}

/** Every observation that at least five of `completions` back. */
export function findObservations(completions: Completion[], data: TaskData): Observation[] {
  const entries = createEntries(completions, data.tasks);
  const countEntries = (predicate: (entry: Entry) => boolean) => entries.filter(predicate).length;
  const countEffort = (points: number) => countEntries((entry) => entry.effortPoints === points);
  // Neighbors are shown together, so their topics alternate.
  const observations: (Observation | undefined)[] = [
    observePartOfDay(entries),
    observeRoutine(entries),
    { kind: 'tinyTasks', count: countEffort(EFFORT_POINTS.tiny) },
    observeDay(entries, 'weekday'),
    observeList(entries, data.lists),
    { kind: 'largeTasks', count: countEffort(EFFORT_POINTS.large) },
    observeDay(entries, 'fullestDay'),
    { kind: 'highPriority', count: countEntries(({ task }) => task?.priority === 'high') },
    { kind: 'early', count: countEntries(isEarly) },
    { kind: 'weekend', count: countEntries(({ weekday }) => WEEKEND_DAYS.includes(weekday)) },
    { kind: 'widget', count: countEntries(({ via }) => via === 'widget') },
  ];
  return observations
    .filter((observation) => observation !== undefined)
    .filter(({ count }) => count >= MIN_DATA_POINT_COUNT);
}

/** Up to three of `observations`. The selection moves on by three each day. */
export function selectDailyObservations(
  observations: Observation[],
  today: LocalDate,
): Observation[] {
  if (observations.length <= MAX_OBSERVATION_COUNT) return observations;
  const startIndex = (getDayIndex(today) * MAX_OBSERVATION_COUNT) % observations.length;
  return [...observations, ...observations].slice(startIndex, startIndex + MAX_OBSERVATION_COUNT);
}
