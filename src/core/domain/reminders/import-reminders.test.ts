import fc from 'fast-check';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { buildReminder } from '@test/reminder-builders';
import { appDataSchema, type AppData } from '../app-data';
import { appendList } from '../list-edits';
import { applyImport, type ImportSource } from './import-reminders';
import type { Reminder } from './reminder';

let idCount = 0;

function buildSource(title: string, reminders = [buildReminder({ title })]): ImportSource {
  return { list: { id: title, title, reminderCount: reminders.length }, reminders };
}

function importSources(data: AppData, ...sources: ImportSource[]) {
  return applyImport(data, sources, () => `id-${++idCount}`, MONDAY_MORNING);
}

function buildDataWithLists(...names: string[]): AppData {
  return names.reduce(
    (data, name) => appendList(data, name, { name, colorHex: '#79A98D' }, MONDAY_MORNING),
    buildData(),
  );
}

it('creates a small, open task that remembers its reminder', () => {
  const source = buildSource('Inbox', [buildReminder({ title: 'Lemons', externalId: 'x1' })]);
  expect(importSources(buildData(), source).data.tasks).toMatchObject([
    { title: 'Lemons', effort: 'small', status: 'open', source: 'reminders', externalId: 'x1' },
  ]);
});

describe('duplicates', () => {
  it.each(['open', 'completed', 'deleted'] as const)('skips a task that is %s', (status) => {
    const data = buildData({ tasks: [buildTask({ externalId: 'Home', status })] });
    expect(importSources(data, buildSource('Home')).result).toMatchObject({
      importedCount: 0,
      duplicateCount: 1,
    });
  });

  it('imports a reminder that is in two lists once', () => {
    const sources = ['Home', 'Work'].map((title) => buildSource(title, [buildReminder()]));
    expect(importSources(buildData(), ...sources).result).toMatchObject({
      importedCount: 1,
      duplicateCount: 1,
    });
  });

  it('imports two reminders that share a title', () => {
    const reminders = ['a', 'b'].map((externalId) => buildReminder({ externalId }));
    expect(importSources(buildData(), buildSource('Home', reminders)).result.importedCount).toBe(2);
  });

  it('does not count a blank reminder as a duplicate', () => {
    const source = buildSource('Home', [buildReminder({ title: '' })]);
    expect(importSources(buildData(), source).result).toMatchObject({
      blankCount: 1,
      duplicateCount: 0,
    });
  });
});

describe('lists', () => {
  it('matches a list ignoring case', () => {
    const { data } = importSources(buildDataWithLists('Work'), buildSource(' WORK '));
    expect(data.tasks[0].listId).toBe('Work');
  });

  it('gives a new list the color that it has in Reminders', () => {
    const { list, reminders } = buildSource('Home');
    const source = { list: { ...list, colorHex: '#FF9500' }, reminders };
    expect(importSources(buildData(), source).data.lists[1].colorHex).toBe('#FF9500');
  });

  it('creates no list for reminders that are all duplicates', () => {
    const data = buildData({ tasks: [buildTask({ externalId: 'Home' })] });
    const { lists } = importSources(data, buildSource('Home'), buildSource('Work')).data;
    expect(lists.map(({ name }) => name)).toEqual(['Inbox', 'Work']);
  });

  it('shortens a list name to 40 characters and names it', () => {
    const { data, result } = importSources(buildData(), buildSource('a'.repeat(41)));
    expect(data.lists[1].name).toBe('a'.repeat(40));
    expect(result.adjustments).toEqual([{ kind: 'listNameTruncated', name: 'a'.repeat(41) }]);
  });

  it('sends the reminders of the 51st list to Inbox and names it', () => {
    const names = Array.from({ length: 48 }, (_, index) => `List ${index}`);
    const sources = [buildSource('Fiftieth'), buildSource('Extra')];
    const { data, result } = importSources(buildDataWithLists(...names), ...sources);
    expect(data.tasks.map(({ listId }) => listId)).toEqual([data.lists[49].id, 'inbox']);
    expect(result.adjustments).toEqual([{ kind: 'listLimitReached', name: 'Extra' }]);
  });
});

describe('for any reminders', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 60 });
  const reminderArbitrary: fc.Arbitrary<Reminder> = fc.record(
    {
      externalId: fc.nat(30).map(String),
      title: textArbitrary,
      priority: fc.nat(9),
      due: fc.record({
        date: fc.constant('2027-01-31'),
        time: fc.constantFrom(undefined, '00:30'),
        timestamp: fc.constantFrom(undefined, Date.parse('2027-01-31T00:30:00Z')),
      }),
      recurrence: fc.record({
        frequency: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
        interval: fc.constantFrom(1, 2, 60, 400),
        weekdays: fc.uniqueArray(fc.nat(6), { maxLength: 2 }),
        daysOfMonth: fc.subarray([-2, -1, 1, 31], { maxLength: 2 }),
      }),
    },
    { requiredKeys: ['externalId', 'title', 'priority'] },
  );
  const sourcesArbitrary = fc.array(
    fc.tuple(textArbitrary, fc.array(reminderArbitrary)).map((args) => buildSource(...args)),
  );

  it('produces data that can be loaded again', () => {
    fc.assert(
      fc.property(sourcesArbitrary, (sources) => {
        const { data } = importSources(buildData(), ...sources);
        expect(appDataSchema.safeParse(data).error).toBeUndefined();
      }),
    );
  });

  it('changes nothing on a second import', () => {
    fc.assert(
      fc.property(sourcesArbitrary, (sources) => {
        const { data } = importSources(buildData(), ...sources);
        expect(importSources(data, ...sources).data).toBe(data);
      }),
    );
  });
});
