import fc from 'fast-check';
import { buildData, buildTask, MONDAY_MORNING } from '@test/builders';
import { createTestStore, setLocalTime } from '@test/test-store';
import { createAwayStore, DUE_TUESDAY, openAppAt } from '@test/vacation';
import { addDays, DAY_MS } from '@/core/domain/local-date';
import { completeTask } from './task-actions';
import { refreshTime } from './update-data';
import { returnFromVacation, startVacation } from './vacation-actions';

describe('the score', () => {
  it('decays up to the start, is frozen while away and resumes from the end', async () => {
    const store = await createTestStore(buildData({ pet: { moodScore: 80 } }));
    setLocalTime('2027-01-11 14:00');
    startVacation(store, '2027-01-17');
    const times = ['2027-01-11 14:00', '2027-01-17 23:59', '2027-01-18 00:00', '2027-01-18 01:00'];
    expect(times.map((time) => openAppAt(store, time).pet.moodScore)).toEqual([70, 70, 70, 68]);
  });

  it('resumes from a return by hand', async () => {
    const store = await createAwayStore(undefined, buildData({ pet: { moodScore: 70 } }));
    setLocalTime('2027-01-18 14:00');
    returnFromVacation(store);
    const times = ['2027-01-18 14:00', '2027-01-18 15:00'];
    expect(times.map((time) => openAppAt(store, time).pet.moodScore)).toEqual([70, 68]);
  });

  it('resumes from an end that passed while the app was closed', async () => {
    const store = await createAwayStore('2027-01-17', buildData({ pet: { moodScore: 70 } }));
    expect(openAppAt(store, '2027-01-18 05:00').pet.moodScore).toBe(60);
  });

  it('rises to 50 on return', async () => {
    const store = await createAwayStore(undefined, buildData({ pet: { moodScore: 32 } }));
    returnFromVacation(store);
    expect(store.getState().data.pet.moodScore).toBe(50);
  });

  it('keeps the gain of a completion made while away', async () => {
    const store = await createAwayStore(undefined, buildData({ tasks: [DUE_TUESDAY] }));
    completeTask(store, { taskId: 'Call', occurrenceDate: '2027-01-12' });
    expect(openAppAt(store, '2027-01-20 09:00').pet.moodScore).toBe(56);
  });

  it('has no penalty for a task that was due on the last day away', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAppAt(store, '2027-01-12 22:00');
    expect(openAppAt(store, '2027-01-13 12:00').pet.moodScore).toBe(50);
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
        openAppAt(store, `${addDays(endsOn, 1)} 00:00`, end.returnTimeZone);
        if (end.isEndedByHand) returnFromVacation(store);
        expect(store.getState().data).toMatchObject({
          vacation: { active: false },
          pet: { moodScore: Math.max(moodScore, 50) },
        });
      }),
    );
  });
});
