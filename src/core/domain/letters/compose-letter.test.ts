import { buildCompletion, buildData, buildMoment, buildTask } from '@test/builders';
import { buildEntry } from '@test/journal-entries';
import type { Completion } from '../completion';
import { addDays } from '../local-date';
import { applyDueLetters } from './due-letters';
import { splitLetterBody, type WeeklyLetter } from './letter';

type Overrides = NonNullable<Parameters<typeof buildData>[0]>;

const WELCOME = buildMoment('2026-12-01 09:00');
const WEEK_STARTS = Array.from({ length: 52 }, (_, index) => addDays('2027-01-11', 7 * index));
const TASKS = ['Taxes', 'Garage', 'Stretch', 'Email'].map((title) => buildTask({ title }));

function buildTaskCompletion(taskId: string, dateTime: string, effortPoints = 2): Completion {
  return buildCompletion(dateTime, { taskId, effortPoints });
}

function buildEntryOn(date: string) {
  const createdAt = buildMoment(`${date} 10:00`).now;
  return buildEntry({ id: date, date, text: 'A private thought', createdAt });
}

function writeLetter(overrides: Overrides, weekStart = '2027-01-11'): WeeklyLetter {
  const membership = { status: 'active' as const, expiresAt: Date.UTC(2030, 0) };
  const data = buildData({ tasks: TASKS, membership, ...overrides }, WELCOME);
  return applyDueLetters(data, buildMoment(`${addDays(weekStart, 6)} 18:00`)).letters.at(-1);
}

describe('the day', () => {
  it('is the one with the most completions', () => {
    const completions = [
      buildTaskCompletion('Taxes', '2027-01-12 10:00', 5),
      buildTaskCompletion('Email', '2027-01-14 10:00'),
      buildTaskCompletion('Garage', '2027-01-14 11:00'),
    ];
    expect(writeLetter({ completions }).body).toContain('Thursday was your day, with 2 done.');
  });

  it('is shared in a tie between two days', () => {
    const completions = [
      buildTaskCompletion('Email', '2027-01-12 10:00'),
      buildTaskCompletion('Garage', '2027-01-14 10:00', 3),
    ];
    expect(writeLetter({ completions }).body).toContain('Tuesday and Thursday');
  });

  it('goes to the greater effort in the stats of a tie', () => {
    const completions = [
      buildTaskCompletion('Email', '2027-01-12 10:00'),
      buildTaskCompletion('Garage', '2027-01-14 10:00', 3),
    ];
    expect(writeLetter({ completions }).stats.bestDay).toBe('Thursday');
  });

  it('is not named in a tie between three days', () => {
    const completions = ['12', '13', '14'].map((day) =>
      buildTaskCompletion('Email', `2027-01-${day} 10:00`),
    );
    expect(writeLetter({ completions }).body).not.toMatch(/Tuesday|Wednesday|Thursday/);
  });

  it('is "last Sunday evening" at the start of the period', () => {
    const completions = [buildTaskCompletion('Email', '2027-01-10 20:00')];
    expect(writeLetter({ completions }).body).toContain('last Sunday evening');
  });
});

describe('the tasks', () => {
  /** The wording for the biggest task in this week is "Your biggest task was". */
  function writeTaskLetter(overrides: Overrides): string {
    const completions = [
      buildTaskCompletion('Taxes', '2027-01-12 10:00', 5),
      buildTaskCompletion('Garage', '2027-01-13 10:00', 3),
    ];
    return writeLetter({ completions, ...overrides }).body;
  }

  it('names the biggest and its day', () => {
    expect(writeTaskLetter({})).toContain('biggest task was “Taxes” and you did it on Tuesday.');
  });

  it('calls none the biggest in a tie', () => {
    const completions = ['Taxes', 'Garage'].map((id) =>
      buildTaskCompletion(id, '2027-01-12 10:00', 5),
    );
    expect(writeTaskLetter({ completions })).not.toContain('biggest task');
  });

  it('neither names a deleted task nor gives its rank to another', () => {
    const tasks = [buildTask({ title: 'Taxes', status: 'deleted' }), TASKS[1]];
    expect(writeTaskLetter({ tasks })).not.toMatch(/Taxes|biggest task/);
  });

  it('counts the completions of deleted tasks', () => {
    expect(writeTaskLetter({ tasks: [] })).toContain('2 things');
  });

  it('shortens a 200-character title without splitting a character', () => {
    const tasks = [buildTask({ id: 'Taxes', title: '👩‍👩‍👧'.repeat(200) })];
    expect(writeTaskLetter({ tasks })).toContain(`“${'👩‍👩‍👧'.repeat(60)}…”`);
  });

  it('keeps a title with line breaks inside its paragraph', () => {
    const tasks = [buildTask({ id: 'Taxes', title: 'Tax\n\nforms' })];
    expect(splitLetterBody(writeTaskLetter({ tasks })).paragraphs).toHaveLength(3);
  });

  it('names the repeating task that was done most often', () => {
    const completions = [
      ...['11', '12'].map((day) => buildTaskCompletion('Email', `2027-01-${day} 10:00`, 5)),
      ...['13', '14', '15'].map((day) => buildTaskCompletion('Stretch', `2027-01-${day} 10:00`, 1)),
    ];
    expect(writeLetter({ completions }).body).toContain('“Stretch” done 3 times');
  });

  it.each([
    [['12', '13'], '“Stretch” done twice'],
    [['12', '13', '15'], '“Stretch” done 3 times'],
  ])('says how often a repeating task was done on days %j', (days, expectedText) => {
    const completions = days.map((day) => buildTaskCompletion('Stretch', `2027-01-${day} 10:00`));
    expect(writeLetter({ completions }).body).toContain(expectedText);
  });
});

describe('the time of day', () => {
  function writeHoursLetter(times: string[]): string {
    const completions = times.map((time) => buildTaskCompletion('Email', `2027-01-12 ${time}`));
    return writeLetter({ completions }).body;
  }

  it('is named when it holds most completions', () => {
    expect(writeHoursLetter(['09:00', '19:00', '20:00', '21:00'])).toMatch(/evening/i);
  });

  it('is not named when it holds half of them', () => {
    expect(writeHoursLetter(['09:00', '13:00', '20:00', '21:00'])).not.toMatch(/evening/i);
  });
});

describe('the occasion', () => {
  it('is a return after a vacation that ended on the previous Sunday', () => {
    const pastPeriods = [{ startsOn: '2027-01-04', endsOn: '2027-01-10' }];
    expect(writeLetter({ vacation: { active: false, pastPeriods } }).body).toMatch(/\bback\b/);
  });

  it('is not a return while the vacation continues', () => {
    const vacation = {
      active: true as const,
      startedAt: 0,
      startsOn: '2027-01-14',
      pastPeriods: [],
    };
    expect(writeLetter({ vacation }).body).not.toMatch(/\bback\b/);
  });
});

describe('every week of a year', () => {
  function writeYear(buildWeek: (weekStart: string) => Overrides): string[] {
    return WEEK_STARTS.map((weekStart) => writeLetter(buildWeek(weekStart), weekStart).body);
  }

  function buildQuietWeek(weekStart: string): Overrides {
    return {
      journalEntries: [buildEntryOn(weekStart), buildEntryOn(addDays(weekStart, 1))],
      petInteractions: [{ id: 'pet', at: buildMoment(`${weekStart} 10:00`).now, via: 'app' }],
    };
  }

  function buildSingleWeek(weekStart: string): Overrides {
    const completions = [buildTaskCompletion('Taxes', `${weekStart} 10:00`, 5)];
    return { completions, journalEntries: [buildEntryOn(weekStart)] };
  }

  it('has no number without completions', () => {
    const numberPattern = /\d|\b(zero|one|two|three|once|twice)\b/i;
    expect(writeYear(buildQuietWeek).filter((body) => numberPattern.test(body))).toEqual([]);
  });

  it('uses the singular for one completion and one entry', () => {
    const pluralPattern = /\b(things|moments|flowers|times|big one|biggest task)\b/;
    expect(writeYear(buildSingleWeek).filter((body) => pluralPattern.test(body))).toEqual([]);
  });

  it('never quotes the journal', () => {
    expect(writeYear(buildSingleWeek).join()).not.toContain('private thought');
  });

  it.each([
    ['empty', () => ({})],
    ['quiet', buildQuietWeek],
    ['single-completion', buildSingleWeek],
  ])('has its own letter when all weeks are %s', (_, buildWeek) => {
    expect(new Set(writeYear(buildWeek)).size).toBe(52);
  });
});

it('gives a week the same text on any later day', () => {
  const data = buildData({
    tasks: TASKS,
    completions: [buildTaskCompletion('Taxes', '2027-01-12 10:00')],
  });
  const [onSunday, onFriday] = ['2027-01-17 18:00', '2027-01-22 07:00'].map(
    (dateTime) => applyDueLetters(data, buildMoment(dateTime)).letters[0].body,
  );
  expect(onFriday).toBe(onSunday);
});
