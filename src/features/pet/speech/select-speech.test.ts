import { buildTask } from '@test/builders';
import * as reactionLines from './reaction-lines';
import { getActiveReturn, getListStatus, selectSpeech, type SpeechState } from './select-speech';
import * as stateLines from './state-lines';

const STATE: SpeechState = { mood: 'calm', period: 'day', listStatus: 'due', completedCount: 0 };
const LINE_SETS: string[][] = Object.values({ ...stateLines, ...reactionLines }).flatMap((lines) =>
  Array.isArray(lines) ? [lines] : Object.values(lines),
);

describe('selectSpeech', () => {
  it.each<[Partial<SpeechState>, string]>([
    [{}, 'Pick any one. I’ll keep you company.'],
    [{ period: 'night' }, 'The stars are out. So am I.'],
    [{ listStatus: 'empty' }, 'What shall we do first?'],
    [{ listStatus: 'later' }, 'Nothing due. Let’s watch the sky.'],
    [{ listStatus: 'later', completedCount: 2 }, 'That’s everything. Come sit with me.'],
    [{ listStatus: 'unknown' }, 'I’m right here with you.'],
    [{ listStatus: 'unknown', completedCount: 2 }, 'I’m right here with you.'],
    [{ mood: 'happy', completedCount: 3 }, 'Three done, and I saw it all.'],
    [{ mood: 'happy', completedCount: 11 }, '11 done, and I saw it all.'],
    [{ mood: 'droopy' }, 'I’m a bit sleepy. Glad you’re here.'],
    [{ greetingReason: 'idle' }, 'Good to see you. I kept your spot warm.'],
    [{ greetingReason: 'vacation' }, 'Welcome back! I brought you a shell.'],
    [{ mood: 'away', greetingReason: 'idle' }, 'Take your time. I found a beach.'],
    [{ mood: 'sleeping', greetingReason: 'vacation' }, 'Zzz… I’m keeping your list safe.'],
    [{ mood: 'sleeping', event: { id: 'a', kind: 'petting' } }, 'Mmm… that’s nice…'],
    [
      { mood: 'away', event: { id: 'a', kind: 'completion', effort: 'large' } },
      'That was huge! I’m dancing!',
    ],
    [{ event: { id: 'a', kind: 'undo' } }, 'No problem. I put it back.'],
  ])('for %j says "%s"', (overrides, expected) => {
    expect(selectSpeech({ ...STATE, ...overrides }, 0)).toBe(expected);
  });
});

describe('the lines', () => {
  it('have at least seven different variants for each state', () => {
    expect(LINE_SETS.filter((lines) => new Set(lines).size < 7)).toEqual([]);
  });

  it('are at most 40 characters long', () => {
    expect(LINE_SETS.flat().filter((line) => line.length > 40)).toEqual([]);
  });

  it('never mention lateness, failure or money', () => {
    const pattern =
      /\b(streak|missed|overdue|late|behind schedule|fail\w*|should|pay|subscri\w+|member\w*)\b/i;
    expect(LINE_SETS.flat().filter((line) => pattern.test(line))).toEqual([]);
  });
});

describe('getListStatus', () => {
  it.each([
    [{ dueDate: '2027-01-11' }, 'due'],
    [{ dueDate: '2027-01-02' }, 'due'],
    [{ dueDate: '2027-01-12' }, 'later'],
    [{}, 'later'],
    [{ dueDate: '2027-01-11', status: 'deleted' }, 'empty'],
  ] as const)('for a task with %j is %s', (overrides, expected) => {
    expect(getListStatus([buildTask(overrides)], '2027-01-11')).toBe(expected);
  });
});

describe('getActiveReturn', () => {
  const lastReturn = {
    reason: 'idle',
    absentFrom: '2027-01-09',
    isReviewPending: false,
    greetedAt: 1000,
  } as const;

  it.each([
    [999, undefined],
    [1000, 'idle'],
    [600_999, 'idle'],
    [601_000, undefined],
  ])('at %d ms has the reason %s', (now, expected) => {
    expect(getActiveReturn(lastReturn, now)?.reason).toBe(expected);
  });
});
