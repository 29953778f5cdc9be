import { buildCompletions } from '@test/completion-history';
import type { Completion } from '../completion';
import { buildInsights, type ReadyInsights } from './insights';

const THURSDAY = '2027-01-14';
const OLD_HISTORY = buildCompletions(14, '2026-10-01 09:00');

function buildReadyInsights(recent: Completion[], today = THURSDAY): ReadyInsights {
  const insights = buildInsights([...OLD_HISTORY, ...recent], today);
  if (insights.status !== 'ready') throw new Error(`status must be ready, got ${insights.status}`);
  return insights;
}

describe('status', () => {
  it.each([
    [0, 'learning'],
    [13, 'learning'],
    [14, 'ready'],
  ])('with %i recent completions is %s', (count, status) => {
    const completions = buildCompletions(count, '2027-01-12 09:00');
    expect(buildInsights(completions, THURSDAY).status).toBe(status);
  });

  it('is inactive with history but nothing in the last 28 days', () => {
    expect(buildInsights(OLD_HISTORY, THURSDAY)).toEqual({
      status: 'inactive',
      totalCount: 14,
    });
  });
});

describe('the last 28 days', () => {
  it('include today and the 27 days before it', () => {
    const { recentCompletions } = buildReadyInsights([
      ...buildCompletions(4, '2026-12-17 23:59'),
      ...buildCompletions(2, '2026-12-18 00:00'),
      ...buildCompletions(1, '2027-01-14 09:00'),
    ]);
    expect(recentCompletions).toHaveLength(3);
  });

  it('exclude a date after today, as after a westward flight', () => {
    const { recentCompletions } = buildReadyInsights([
      ...buildCompletions(1, '2027-01-14 09:00'),
      ...buildCompletions(2, '2027-01-15 01:00'),
    ]);
    expect(recentCompletions).toHaveLength(1);
  });
});

describe('bestHours', () => {
  function getBestHours(completions: Completion[]): number[] {
    return buildReadyInsights(completions).bestHours.map(({ hour }) => hour);
  }

  it('are the two hours with the most completions', () => {
    expect(
      getBestHours([
        ...buildCompletions(2, '2027-01-12 00:10'),
        ...buildCompletions(1, '2027-01-12 09:00'),
        ...buildCompletions(3, '2027-01-12 23:59'),
      ]),
    ).toEqual([23, 0]);
  });

  it('prefer the earlier hours on a tie', () => {
    const times = ['18:00', '07:00', '12:00'];
    expect(
      getBestHours(times.flatMap((time) => buildCompletions(2, `2027-01-12 ${time}`))),
    ).toEqual([7, 12]);
  });

  it('never include an hour with no completions', () => {
    expect(getBestHours(buildCompletions(3, '2027-01-12 09:00'))).toEqual([9]);
  });
});

describe('dayTotals', () => {
  const completions = [
    ...buildCompletions(4, '2026-12-27 20:00'),
    ...buildCompletions(1, '2026-12-28 09:00'),
    ...buildCompletions(2, '2027-01-01 09:00'),
    ...buildCompletions(3, '2027-01-03 20:00'),
  ];

  it('run from Monday to Sunday across the turn of the year', () => {
    const { dayTotals } = buildReadyInsights(completions, '2027-01-03');
    expect(dayTotals.map(({ count }) => count)).toEqual([1, 0, 0, 0, 2, 0, 3]);
  });

  it('start over on Monday', () => {
    expect(buildReadyInsights(completions, '2027-01-04').weekCount).toBe(0);
  });
});
