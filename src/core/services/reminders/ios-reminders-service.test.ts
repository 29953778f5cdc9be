import { iosRemindersService as service } from './ios-reminders-service';

interface StoredReminder {
  /** The properties that expo-calendar exposes. */
  item?: object;
  /** The fields that the details module returns. Null means that it no longer finds the reminder. */
  details?: object | null;
  isCompleted?: boolean;
}

const mockDevice = { status: '', color: '', reminders: [] as StoredReminder[] };

function mockSelectReminders(isIncompleteOnly: boolean) {
  return mockDevice.reminders
    .map((reminder, index) => ({ ...reminder, id: `local-${index}` }))
    .filter(({ isCompleted }) => !(isIncompleteOnly && isCompleted));
}

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event', REMINDER: 'reminder' },
  ReminderStatus: { COMPLETED: 'completed', INCOMPLETE: 'incomplete' },
  getRemindersPermissions: async () => ({ status: mockDevice.status }),
  async requestRemindersPermissions() {
    if (mockDevice.status === 'undetermined') mockDevice.status = 'granted';
    return { status: mockDevice.status };
  },
  async getCalendars(entityType?: string) {
    if (entityType !== 'reminder') throw new Error('CALENDAR permission is required');
    if (mockDevice.status !== 'granted') throw new Error('REMINDERS permission is required');
    const listReminders = async (start: Date | null, end: Date | null, status: string | null) =>
      mockSelectReminders(status === 'incomplete')
        .map(({ id, item }) => ({
          ...{ id, title: 'Lemons', notes: null, alarms: null, recurrenceRule: null },
          ...{ dueDate: null, ...item },
        }))
        .filter(({ dueDate }) => dueDate || !(start || end));
    return [{ id: 'list-1', title: 'Groceries', color: mockDevice.color, listReminders }];
  },
}));

jest.mock('../../../../modules/reminder-details', () => ({
  reminderDetailsModule: {
    getIncompleteReminders: async () =>
      mockSelectReminders(true)
        .filter(({ details }) => details !== null)
        .map(({ id, details }) => ({
          ...{ id, externalId: `stable-${id}`, priority: 0, url: null, dueTimestamp: null },
          ...{ dueYear: null, dueMonth: null, dueDay: null, dueHour: null, dueMinute: null },
          ...details,
        }))
        .reverse(),
  },
}));

const JANUARY_15 = { dueYear: 2027, dueMonth: 1, dueDay: 15 };

async function readOneReminder(reminder: StoredReminder) {
  mockDevice.reminders = [reminder];
  return (await service.getReminders('list-1'))[0];
}

beforeEach(() => Object.assign(mockDevice, { status: 'granted', color: '#63DA38', reminders: [] }));

describe('permission', () => {
  it('is read without a prompt', async () => {
    mockDevice.status = 'undetermined';
    await expect(service.getPermission()).resolves.toBe('undetermined');
  });

  it('is the answer to the prompt', async () => {
    mockDevice.status = 'undetermined';
    await expect(service.requestPermission()).resolves.toBe('granted');
  });
});

describe('lists', () => {
  it('counts only incomplete reminders', async () => {
    mockDevice.reminders = [{}, { isCompleted: true }];
    await expect(service.getLists()).resolves.toEqual([
      { id: 'list-1', title: 'Groceries', colorHex: '#63DA38', reminderCount: 1 },
    ]);
  });

  it('drops a color with a component out of range', async () => {
    mockDevice.color = '#1123B30';
    expect((await service.getLists())[0].colorHex).toBeUndefined();
  });

  it('rejects a list that no longer exists', async () => {
    await expect(service.getReminders('list-2')).rejects.toThrow('listId list-2');
  });
});

describe('reminders', () => {
  it('reads null properties as absent', async () => {
    await expect(readOneReminder({ item: { title: null } })).resolves.toEqual({
      externalId: 'stable-local-0',
      title: '',
      priority: 0,
    });
  });

  it('joins the details by identifier, not by order', async () => {
    mockDevice.reminders = [{ details: { priority: 1 } }, { details: { priority: 9 } }];
    const reminders = await service.getReminders('list-1');
    expect(reminders.map(({ priority }) => priority)).toEqual([1, 9]);
  });

  it('falls back to the local identifier', async () => {
    expect((await readOneReminder({ details: { externalId: null } })).externalId).toBe('local-0');
  });

  it('rejects if a reminder changes between the two reads', async () => {
    await expect(readOneReminder({ details: null })).rejects.toThrow('reminder local-0 changed');
  });

  it('reads a date-only reminder in Berlin from its components', async () => {
    const item = { dueDate: '2027-01-14T23:00:00.000Z' };
    expect((await readOneReminder({ item, details: JANUARY_15 })).due).toEqual({
      date: '2027-01-15',
    });
  });

  it('reads midnight as a time', async () => {
    const details = { ...JANUARY_15, dueHour: 0, dueMinute: 0, dueTimestamp: 1799967600000 };
    expect((await readOneReminder({ details })).due).toEqual({
      date: '2027-01-15',
      time: '00:00',
      timestamp: 1799967600000,
    });
  });

  it('numbers weekdays from 0', async () => {
    const daysOfTheWeek = [1, 7].map((dayOfTheWeek) => ({ dayOfTheWeek, weekNumber: 0 }));
    const recurrenceRule = { frequency: 'weekly', interval: 1, endDate: null, daysOfTheWeek };
    expect((await readOneReminder({ item: { recurrenceRule } })).recurrence).toMatchObject({
      weekdays: [0, 6],
      hasOtherConstraints: false,
    });
  });

  it.each([
    { endDate: '2027-06-01T00:00:00.000Z' },
    { occurrence: 5 },
    { setPositions: [-1] },
    { daysOfTheWeek: [{ dayOfTheWeek: 3, weekNumber: 2 }] },
  ])('marks a repeat with %j as constrained', async (fields) => {
    const recurrenceRule = { frequency: 'monthly', interval: 1, ...fields };
    const { recurrence } = await readOneReminder({ item: { recurrenceRule } });
    expect(recurrence.hasOtherConstraints).toBe(true);
  });

  it.each([
    [{ absoluteDate: '2027-01-15T09:00:00.000Z', relativeOffset: 0 }, 'dueTime'],
    [{ relativeOffset: 0 }, 'dueTime'],
    [{ absoluteDate: '2027-01-14T09:00:00.000Z', relativeOffset: 0 }, 'otherTime'],
    [{ relativeOffset: -30 }, 'otherTime'],
    [{ relativeOffset: 0, structuredLocation: { title: 'Home' } }, 'location'],
  ])('reads the alarm %j as %s', async (alarm, expected) => {
    const item = { dueDate: '2027-01-15T09:00:00.000Z', alarms: [alarm] };
    expect((await readOneReminder({ item })).alerts).toEqual([expected]);
  });
});
