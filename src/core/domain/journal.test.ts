import fc from 'fast-check';
import { buildData, MONDAY_MORNING } from '@test/builders';
import { buildEntry } from '@test/journal-entries';
import { removeEntry, selectRemovablePhotos, writeEntry } from './journal-edits';
import { createEntryFormSchema, getLatestEntryDate, hasEntryChanges } from './journal-form';
import { groupEntriesByMonth } from './journal-months';
import { addDays } from './local-date';

const VALUES = { text: 'Snow', date: '2027-01-11', emoji: null, photoFileName: null };

describe('createEntryFormSchema', () => {
  function getError(changes: object): string | undefined {
    const result = createEntryFormSchema('2027-01-11').safeParse({ ...VALUES, ...changes });
    return result.error?.issues[0].message;
  }

  it('requires text other than white space', () => {
    expect(getError({ text: ' \n ' })).toBe('Write a few words first.');
  });

  it('accepts 5,000 emoji sequences', () => {
    expect(getError({ text: '👩‍👩‍👧'.repeat(5000) })).toBeUndefined();
  });

  it('rejects 5,001 characters', () => {
    expect(getError({ text: 'a'.repeat(5001) })).toBe('Keep it to 5,000 characters or fewer.');
  });

  it('rejects a future date', () => {
    expect(getError({ date: '2027-01-12' })).toBe('Pick today or an earlier day.');
  });
});

it('allows a saved date that is after today in a western time zone', () => {
  expect(getLatestEntryDate('2027-01-10', '2027-01-11')).toBe('2027-01-11');
});

it('does not count white space at either end as a change', () => {
  expect(hasEntryChanges(VALUES, { ...VALUES, text: ' Snow\n' })).toBe(false);
});

describe('groupEntriesByMonth', () => {
  it('separates the same month of different years, newest first', () => {
    const dates = ['2026-01-05', '2027-01-01', '2026-12-31', '2027-01-09'];
    const months = groupEntriesByMonth(dates.map((date) => buildEntry({ date })));
    expect(months.map(({ startDate, entries }) => [startDate, entries.length])).toEqual([
      ['2027-01-01', 2],
      ['2026-12-01', 1],
      ['2026-01-01', 1],
    ]);
  });

  it('orders the entries of one day by createdAt, not updatedAt', () => {
    const [month] = groupEntriesByMonth([
      buildEntry({ text: 'Morning', createdAt: 1, updatedAt: 9 }),
      buildEntry({ text: 'Evening', createdAt: 2, updatedAt: 2 }),
    ]);
    expect(month.entries.map(({ text }) => text)).toEqual(['Evening', 'Morning']);
  });

  it('lists every entry once, under its own month, in descending order', () => {
    const dateArbitrary = fc.nat(800).map((dayCount) => addDays('2025-01-01', dayCount));
    fc.assert(
      fc.property(fc.array(dateArbitrary), (dates) => {
        const months = groupEntriesByMonth(dates.map((date) => buildEntry({ date })));
        const listedDates = months.flatMap(({ startDate, entries }) =>
          entries.map(({ date }) => startDate.slice(0, 8) + date.slice(8)),
        );
        expect(listedDates).toEqual([...dates].sort().reverse());
      }),
    );
  });
});

describe('edits', () => {
  const entry = buildEntry({ id: 'walk', photoFileName: 'lake.jpg', createdAt: 1 });
  const data = buildData({ journalEntries: [entry] });
  const { now } = MONDAY_MORNING;

  it('keeps createdAt when an entry changes', () => {
    const result = writeEntry(data, 'walk', { text: 'Snow', date: '2027-01-10' }, MONDAY_MORNING);
    expect(result.journalEntries).toEqual([
      { id: 'walk', text: 'Snow', date: '2027-01-10', createdAt: 1, updatedAt: now },
    ]);
  });

  it('keeps the photo in use when only the text changes', () => {
    const result = writeEntry(data, 'walk', { ...entry, text: 'Snow' }, MONDAY_MORNING);
    expect(result.unusedPhotos).toEqual([]);
  });

  it.each([
    [9999, []],
    [10_000, ['lake.jpg']],
  ])('%d ms after a deletion, the removable photos are %j', (elapsedMs, expected) => {
    const result = removeEntry(data, 'walk', MONDAY_MORNING);
    expect(selectRemovablePhotos(result, now + elapsedMs)).toEqual(expected);
  });

  it('never removes a photo that a recovered entry uses', () => {
    const unusedPhotos = [{ id: 'lake.jpg', removableAt: 0 }];
    expect(selectRemovablePhotos({ ...data, unusedPhotos }, now)).toEqual([]);
  });

  it('removes nothing while there is a storage problem', () => {
    const damagedData = buildData({
      unusedPhotos: [{ id: 'lake.jpg', removableAt: 0 }],
      storageProblems: [{ id: 'journalEntries', kind: 'unavailable' }],
    });
    expect(selectRemovablePhotos(damagedData, now)).toEqual([]);
  });
});
