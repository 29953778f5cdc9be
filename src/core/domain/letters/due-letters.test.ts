import fc from 'fast-check';
import { buildCompletion, buildData, buildMoment, MONDAY_MORNING } from '@test/builders';
import { buildEntry } from '@test/journal-entries';
import type { AppData } from '../app-data';
import { getHour, HOUR_MS } from '../local-date';
import { createMoment } from '../moment';
import { applyDueLetters } from './due-letters';

const TIME_ZONES = ['Pacific/Pago_Pago', 'America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];

/** `data` defaults to a user who finished the welcome flow on Monday 2027-01-11. */
function listWeeksAt(dateTime: string, data = buildData()): string[] {
  return applyDueLetters(data, buildMoment(dateTime)).letters.map(({ weekStart }) => weekStart);
}

function buildEntryAt(date: string, writtenAt: string) {
  return buildEntry({ date, createdAt: buildMoment(writtenAt).now });
}

describe('which letters are written', () => {
  it('writes none at 17:59 on Sunday', () => {
    expect(listWeeksAt('2027-01-17 17:59')).toEqual([]);
  });

  it('writes one at 18:00 on Sunday', () => {
    expect(listWeeksAt('2027-01-17 18:00')).toEqual(['2027-01-11']);
  });

  it('writes none before the welcome flow', () => {
    const data = buildData({ settings: { welcomeDoneAt: undefined } });
    expect(listWeeksAt('2027-01-17 18:00', data)).toEqual([]);
  });

  it('writes none for a week that ended before the welcome flow', () => {
    const data = buildData({}, buildMoment('2027-01-17 18:05'));
    expect(listWeeksAt('2027-01-17 19:00', data)).toEqual([]);
  });

  it('counts a journal entry as activity in an earlier week', () => {
    const data = buildData({ journalEntries: [buildEntryAt('2027-01-12', '2027-01-12 10:00')] });
    expect(listWeeksAt('2027-02-01 09:00', data)).toEqual(['2027-01-11', '2027-01-25']);
  });

  it('joins adjacent vacations when it tests for a full week away', () => {
    const pastPeriods = [
      { startsOn: '2027-01-11', endsOn: '2027-01-13' },
      { startsOn: '2027-01-14', endsOn: '2027-01-17' },
    ];
    const data = buildData({ vacation: { active: false, pastPeriods } });
    expect(listWeeksAt('2027-01-18 09:00', data)).toEqual([]);
  });

  it('stops at the last week that ended before a lapse', () => {
    const { now: expiresAt } = buildMoment('2027-01-18 09:00');
    const data = buildData({ membership: { status: 'lapsed', expiresAt } });
    expect(listWeeksAt('2027-03-01 09:00', data)).toEqual(['2027-01-11']);
  });

  it('waits while a storage problem is unanswered', () => {
    const data = buildData({ storageProblems: [{ id: 'completions', kind: 'corrupt' }] });
    expect(listWeeksAt('2027-01-17 18:00', data)).toEqual([]);
  });

  it('continues after a letter that was written while the clock was ahead', () => {
    const data = applyDueLetters(buildData(), buildMoment('2027-06-07 09:00'));
    expect(listWeeksAt('2027-01-17 18:00', data)).toEqual(['2027-05-31', '2027-01-11']);
  });

  it('returns the same data when none is due', () => {
    const data = applyDueLetters(buildData(), buildMoment('2027-01-17 18:00'));
    expect(applyDueLetters(data, buildMoment('2027-01-20 09:00'))).toBe(data);
  });
});

describe('the period', () => {
  it('ends at 18:00 local time on the day that DST starts', () => {
    const completions = [buildCompletion('2027-03-14 17:59'), buildCompletion('2027-03-14 18:00')];
    const { letters } = applyDueLetters(
      buildData({ completions }),
      buildMoment('2027-03-14 19:00'),
    );
    expect(letters.map(({ stats }) => stats.completed)).toEqual([1]);
  });

  it('counts a backdated journal entry in the week in which it was written', () => {
    const data = buildData({ journalEntries: [buildEntryAt('2026-12-25', '2027-01-12 10:00')] });
    const { letters } = applyDueLetters(data, buildMoment('2027-01-17 18:00'));
    expect(letters[0].stats.journalCount).toBe(1);
  });

  it('puts each completion in exactly one letter across any time zone changes', () => {
    const visit = fc.tuple(fc.integer({ min: 1, max: 60 }), fc.constantFrom(...TIME_ZONES));
    fc.assert(
      fc.property(fc.array(visit, { minLength: 10, maxLength: 40 }), (visits) => {
        let data: AppData = buildData();
        let { now } = MONDAY_MORNING;
        for (const [hourCount, timeZone] of visits) {
          now += hourCount * HOUR_MS;
          const moment = createMoment(now, timeZone);
          const completion = buildCompletion('2027-01-11 09:00', {
            completedAt: now,
            localDate: moment.today,
            hourOfDay: getHour(moment.time),
          });
          data = applyDueLetters(data, moment);
          data = { ...data, completions: [...data.completions, completion] };
        }
        const { letters } = applyDueLetters(data, buildMoment('2027-06-07 09:00'));
        const total = letters.reduce((sum, { stats }) => sum + stats.completed, 0);
        expect(total).toBe(visits.length);
      }),
    );
  });
});
