import { buildData } from '@test/builders';
import { createTestStore, setLocalTime } from '@test/test-store';
import { createAwayStore, EXPIRING_MEMBERSHIP, openAppAt } from '@test/vacation';
import { MINUTE_MS } from '@/core/domain/local-date';
import { toTimestamp } from '@/core/domain/moment';
import { refreshTime } from './update-data';
import { changeVacationEnd, returnFromVacation, startVacation } from './vacation-actions';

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
    openAppAt(store, '2027-01-14 09:00');
    expect(startVacation(store, undefined)).toBe(false);
  });
});

describe('ending by date', () => {
  it('records the planned last day, however late the app is opened', async () => {
    const store = await createAwayStore('2027-01-17');
    expect(openAppAt(store, '2027-02-20 09:00').vacation).toEqual({
      active: false,
      pastPeriods: [{ startsOn: '2027-01-11', endsOn: '2027-01-17' }],
    });
  });

  it('keeps the vacation greeting until the app is opened', async () => {
    const store = await createAwayStore('2027-01-17');
    expect(openAppAt(store, '2027-01-25 09:00').pet.lastReturn).toMatchObject({
      reason: 'vacation',
      greetedAt: Date.now(),
    });
  });

  it.each(['2027-03-14', '2027-11-07'])('ends at midnight after the DST day %s', async (endsOn) => {
    const store = await createAwayStore(endsOn);
    expect(openAppAt(store, `${endsOn} 23:59`).vacation.active).toBe(true);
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
      expect(openAppAt(store, openedAt).pet.moodScore).toBe(expectedScore);
    },
  );

  it('lasts until local midnight after a westward flight', async () => {
    const store = await createAwayStore('2027-01-17');
    expect(openAppAt(store, '2027-01-17 23:30', 'America/Los_Angeles').vacation.active).toBe(true);
  });

  it('does not decay the hours of an eastward flight that were spent away', async () => {
    const store = await createAwayStore('2027-01-17', buildData({ pet: { moodScore: 80 } }));
    openAppAt(store, '2027-01-17 20:00');
    expect(openAppAt(store, '2027-01-18 11:00', 'Asia/Tokyo').pet.moodScore).toBe(78);
  });

  it('stays ended when a westward flight returns to the last day', async () => {
    const store = await createAwayStore('2027-01-17');
    openAppAt(store, '2027-01-18 01:00', 'Asia/Tokyo');
    expect(openAppAt(store, '2027-01-17 18:00', 'America/Los_Angeles').vacation.active).toBe(false);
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
    openAppAt(store, '2027-01-12 01:00', 'Asia/Tokyo');
    startVacation(store, undefined);
    openAppAt(store, '2027-01-11 19:00', 'America/Los_Angeles');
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
    expect(openAppAt(store, '2027-01-20 23:00').vacation.active).toBe(true);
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
