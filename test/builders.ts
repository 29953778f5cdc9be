import { createInitialData, type AppData } from '@/core/domain/app-data';
import type { Completion } from '@/core/domain/completion';
import { DAY_MS, getHour } from '@/core/domain/local-date';
import { createMoment, toTimestamp, type Moment } from '@/core/domain/moment';
import type { PetState } from '@/core/domain/pet';
import type { Settings } from '@/core/domain/settings';
import type { Task } from '@/core/domain/task';
import { createTask } from '@/core/domain/task-edits';

export const TEST_TIME_ZONE = 'America/New_York';

/** `dateTime` is a local `YYYY-MM-DD HH:mm`. */
export function buildMoment(dateTime: string, timeZone = TEST_TIME_ZONE): Moment {
  const [date, time] = dateTime.split(' ');
  return createMoment(toTimestamp(date, time, timeZone), timeZone);
}

/** The system time at the start of every test. */
export const MONDAY_MORNING = buildMoment('2027-01-11 09:00');

/** An open, small task in Inbox with no due date. Its ID defaults to its title. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  const title = overrides.title ?? 'Water the plants';
  return { ...createTask(title, { title }, buildMoment('2027-01-01 09:00')), ...overrides };
}

export function buildCompletion(dateTime: string, overrides: Partial<Completion> = {}): Completion {
  const { now, today, time } = buildMoment(dateTime);
  const taskId = overrides.taskId ?? 'Water the plants';
  return {
    id: `${taskId} ${dateTime}`,
    taskId,
    completedAt: now,
    localDate: today,
    hourOfDay: getHour(time),
    effortPoints: 2,
    via: 'app',
    scoreBefore: 50,
    scoreDelta: 6,
    ...overrides,
  };
}

type DataOverrides = Partial<Omit<AppData, 'pet' | 'settings'>> & {
  pet?: Partial<PetState>;
  settings?: Partial<Settings>;
};

/** The data of a member who finished the welcome flow and was last active at `moment`. */
export function buildData(overrides: DataOverrides = {}, moment = MONDAY_MORNING): AppData {
  const data = createInitialData(moment);
  return {
    ...data,
    membership: { status: 'active', expiresAt: moment.now + 365 * DAY_MS },
    ...overrides,
    pet: { ...data.pet, nextPenaltyDate: moment.today, ...overrides.pet },
    settings: {
      ...data.settings,
      lastSeenVersion: '1.0.0',
      welcomeDoneAt: moment.now,
      ...overrides.settings,
    },
  };
}
