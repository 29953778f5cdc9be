import fc from 'fast-check';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { createTestStore, setLocalTime } from '@test/test-store';
import { selectReviewTasks } from '@/core/domain/absence-tasks';
import { addDays, DAY_MS, MINUTE_MS } from '@/core/domain/local-date';
import { toTimestamp } from '@/core/domain/moment';
import { completeTask } from './task-actions';
import { refreshTime } from './update-data';
import {
  answerReview,
  changeVacationEnd,
  returnFromVacation,
  startVacation,
} from './vacation-actions';

type TestStore = Awaited<ReturnType<typeof createTestStore>>;

const DUE_TUESDAY = buildTask({ title: 'Call', dueDate: '2027-01-12' });
/** Access ends on Wednesday at 09:00, after the grace period. */
const EXPIRING_MEMBERSHIP = { status: 'active' as const, expiresAt: MONDAY_MORNING.now - DAY_MS };

/** Brings the app to the foreground at a local `YYYY-MM-DD HH:mm`. */
function openAt(store: TestStore, dateTime: string, timeZone = store.services.clock.getTimeZone()) {
  store.services.clock.state.setState({ timeZone });
  setLocalTime(dateTime, timeZone);
  refreshTime(store);
  return store.getState().data;
}

async function createAwayStore(endsOn: string | undefined, data = buildData()) {
  const store = await createTestStore(data);
  startVacation(store, endsOn);
  return store;
}

describe('starting', () => {
  it('records the first and last day', async () => {
    const store = await createAwayStore('2027-01-17');
    expect(store.getState().data.vacation).toMatchObject({
      active: true,
      startsOn: '2027-01-11',
      endsOn: '2027-01-17',
    });
  });

  it('refuses a last day in the past', async () => {
    expect(startVacation(await createTestStore(buildData()), '2027-01-10')).toBe(false);
  });

  it('ignores a second start', async () => {
    expect(startVacation(await createAwayStore('2027-01-17'), undefined)).toBe(false);
  });

  it('is refused without access', async () => {
    const store = await createTestStore(buildData({ membership: EXPIRING_MEMBERSHIP }));
    openAt(store, '2027-01-14 09:00');
    expect(startVacation(store, undefined)).toBe(false);
  });
});

describe('the score', () => {
  it('decays up to the start, is frozen while away and resumes from the end', async () => {
    const store = await createTestStore(buildData({ pet: { moodScore: 80 } }));
    setLocalTime('2027-01-11 14:00');
    startVacation(store, '2027-01-17');
    const times = ['2027-01-11 14:00', '2027-01-17 23:59', '2027-01-18 00:00', '2027-01-18 01:00'];
    expect(times.map((time) => openAt(store, time).pet.moodScore)).toEqual([70, 70, 70, 68]);
  });

  it('resumes from a return by hand', async () => {
    const store = await createAwayStore(undefined, buildData({ pet: { moodScore: 70 } }));
    setLocalTime('2027-01-18 14:00');
    returnFromVacation(store);
    const times = ['2027-01-18 14:00', '2027-01-18 15:00'];
    expect(times.map((time) => openAt(store, time).pet.moodScore)).toEqual([70, 68]);
  });

  it('resumes from an end that passed while the app was closed', async () => {
    const store = await createAwayStore('2027-01-17', buildData({ pet: { moodScore: 70 } }));
    expect(openAt(store, '2027-01-18 05:00').pet.moodScore).toBe(60);
  });

  it('rises to 50 on return', async () => {
    const store = await createAwayStore(undefined, buildData({ pet: { moodScore: 32 } }));
    returnFromVacation(store);
    expect(store.getState().data.pet.moodScore).toBe(50);
  });

  it('keeps the gain of a completion made while away', async () => {
    const store = await createAwayStore(undefined, buildData({ tasks: [DUE_TUESDAY] }));
    completeTask(store, { taskId: 'Call', occurrenceDate: '2027-01-12' });
    expect(openAt(store, '2027-01-20 09:00').pet.moodScore).toBe(56);
  });

  it('has no penalty for a task that was due on the last day away', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAt(store, '2027-01-12 22:00');
    expect(openAt(store, '2027-01-13 12:00').pet.moodScore).toBe(50);
  });

  it('is never lowered by a vacation of any length, in any time zone', async () => {
    const timeZone = fc.constantFrom('Pacific/Kiritimati', 'Europe/Berlin', 'Pacific/Pago_Pago');
    const inputs = fc.record({
      moodScore: fc.double({ min: 25, max: 100, noNaN: true }),
      dayCount: fc.integer({ min: 2, max: 800 }),
      visits: fc.array(
        fc.record({ progress: fc.double({ min: 0, max: 1, noNaN: true }), timeZone }),
      ),
      returnTimeZone: timeZone,
      isEndedByHand: fc.boolean(),
    });
    const tasks = [buildTask({ dueDate: '2027-01-11', repeatRule: { kind: 'daily' } })];
    await fc.assert(
      fc.asyncProperty(inputs, async ({ moodScore, dayCount, visits, ...end }) => {
        jest.setSystemTime(MONDAY_MORNING.now);
        const endsOn = addDays('2027-01-11', dayCount);
        const data = buildData({ tasks, pet: { moodScore } });
        const store = await createAwayStore(end.isEndedByHand ? undefined : endsOn, data);
        for (const visit of visits) {
          store.services.clock.state.setState({ timeZone: visit.timeZone });
          jest.setSystemTime(
            MONDAY_MORNING.now + Math.floor(visit.progress * (dayCount - 1) * DAY_MS),
          );
          refreshTime(store);
          expect(store.getState().data.pet.moodScore).toBe(moodScore);
        }
        openAt(store, `${addDays(endsOn, 1)} 00:00`, end.returnTimeZone);
        if (end.isEndedByHand) returnFromVacation(store);
        expect(store.getState().data).toMatchObject({
          vacation: { active: false },
          pet: { moodScore: Math.max(moodScore, 50) },
        });
      }),
    );
  });
});

describe('ending by date', () => {
  it('records the planned last day, however late the app is opened', async () => {
    const store = await createAwayStore('2027-01-17');
    expect(openAt(store, '2027-02-20 09:00').vacation).toEqual({
      active: false,
      pastPeriods: [{ startsOn: '2027-01-11', endsOn: '2027-01-17' }],
    });
  });

  it('keeps the vacation greeting until the app is opened', async () => {
    const store = await createAwayStore('2027-01-17');
    expect(openAt(store, '2027-01-25 09:00').pet.lastReturn).toMatchObject({
      reason: 'vacation',
      greetedAt: Date.now(),
    });
  });

  it.each(['2027-03-14', '2027-11-07'])('ends at midnight after the DST day %s', async (endsOn) => {
    const store = await createAwayStore(endsOn);
    expect(openAt(store, `${endsOn} 23:59`).vacation.active).toBe(true);
    jest.advanceTimersByTime(MINUTE_MS);
    refreshTime(store);
    expect(store.getState().data.vacation.active).toBe(false);
  });

  it.each([
    ['2027-03-13', '2027-03-14 05:00', 72],
    ['2027-11-06', '2027-11-07 05:00', 68],
  ])(
    'decays by elapsed time when DST changes after %s',
    async (endsOn, openedAt, expectedScore) => {
      const store = await createAwayStore(endsOn, buildData({ pet: { moodScore: 80 } }));
      expect(openAt(store, openedAt).pet.moodScore).toBe(expectedScore);
    },
  );

  it('lasts until local midnight after a westward flight', async () => {
    const store = await createAwayStore('2027-01-17');
    expect(openAt(store, '2027-01-17 23:30', 'America/Los_Angeles').vacation.active).toBe(true);
  });

  it('does not decay the hours of an eastward flight that were spent away', async () => {
    const store = await createAwayStore('2027-01-17', buildData({ pet: { moodScore: 80 } }));
    openAt(store, '2027-01-17 20:00');
    expect(openAt(store, '2027-01-18 11:00', 'Asia/Tokyo').pet.moodScore).toBe(78);
  });

  it('stays ended when a westward flight returns to the last day', async () => {
    const store = await createAwayStore('2027-01-17');
    openAt(store, '2027-01-18 01:00', 'Asia/Tokyo');
    expect(openAt(store, '2027-01-17 18:00', 'America/Los_Angeles').vacation.active).toBe(false);
  });
});

describe('ending by hand', () => {
  it('records today as the last day', async () => {
    const store = await createAwayStore('2027-01-24');
    setLocalTime('2027-01-14 09:00');
    returnFromVacation(store);
    expect(store.getState().data.vacation.pastPeriods).toEqual([
      { startsOn: '2027-01-11', endsOn: '2027-01-14' },
    ]);
  });

  it('records one day when the local date precedes the first day', async () => {
    const store = await createTestStore(buildData());
    openAt(store, '2027-01-12 01:00', 'Asia/Tokyo');
    startVacation(store, undefined);
    openAt(store, '2027-01-11 19:00', 'America/Los_Angeles');
    returnFromVacation(store);
    expect(store.getState().data.vacation.pastPeriods).toEqual([
      { startsOn: '2027-01-11', endsOn: '2027-01-11' },
    ]);
  });

  it('starts the greeting at once', async () => {
    const store = await createAwayStore(undefined);
    setLocalTime('2027-01-14 09:00');
    returnFromVacation(store);
    expect(store.getState().data.pet.lastReturn?.greetedAt).toBe(
      toTimestamp('2027-01-14', '09:00', 'America/New_York'),
    );
  });

  it('is available without access', async () => {
    const store = await createAwayStore(undefined, buildData({ membership: EXPIRING_MEMBERSHIP }));
    setLocalTime('2027-01-14 09:00');
    expect(returnFromVacation(store)).toBe(true);
  });
});

describe('changing the end', () => {
  it('postpones the end', async () => {
    const store = await createAwayStore('2027-01-12');
    changeVacationEnd(store, '2027-01-20');
    expect(openAt(store, '2027-01-20 23:00').vacation.active).toBe(true);
  });

  it('refuses a day in the past', async () => {
    expect(changeVacationEnd(await createAwayStore(undefined), '2027-01-10')).toBe(false);
  });

  it('does not restart a vacation that has ended', async () => {
    const store = await createAwayStore('2027-01-11');
    setLocalTime('2027-01-12 00:00');
    expect(changeVacationEnd(store, '2027-01-20')).toBe(false);
  });
});

describe('the review', () => {
  it('stays pending until it is answered', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAt(store, '2027-01-13 09:00');
    expect(openAt(store, '2027-01-15 09:00').pet.lastReturn).toMatchObject({
      absentFrom: '2027-01-11',
      isReviewPending: true,
    });
  });

  it('is not opened by a task that comes due after a return with no tasks', async () => {
    const store = await createAwayStore(undefined, buildData({ tasks: [DUE_TUESDAY] }));
    returnFromVacation(store);
    expect(openAt(store, '2027-01-13 09:00').pet.lastReturn?.isReviewPending).toBe(false);
  });

  it('covers an earlier vacation whose review was not answered', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAt(store, '2027-01-13 09:00');
    startVacation(store, '2027-01-14');
    expect(openAt(store, '2027-01-15 09:00').pet.lastReturn?.absentFrom).toBe('2027-01-11');
  });

  it('ignores a second answer', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAt(store, '2027-01-13 09:00');
    const reviewTasks = selectReviewTasks([DUE_TUESDAY], '2027-01-11', '2027-01-13');
    const answer = { reviewTasks, skippedTaskIds: [], choice: 'today' as const };
    answerReview(store, answer);
    expect(answerReview(store, answer)).toBeUndefined();
  });

  it('moves nothing and stays pending without access', async () => {
    const data = buildData({ tasks: [DUE_TUESDAY], membership: EXPIRING_MEMBERSHIP });
    const store = await createAwayStore('2027-01-12', data);
    openAt(store, '2027-01-14 09:00');
    const reviewTasks = selectReviewTasks([DUE_TUESDAY], '2027-01-11', '2027-01-14');
    answerReview(store, { reviewTasks, skippedTaskIds: [], choice: 'today' });
    expect(store.getState().data).toMatchObject({
      tasks: [{ dueDate: '2027-01-12' }],
      pet: { lastReturn: { isReviewPending: true } },
    });
  });
});
