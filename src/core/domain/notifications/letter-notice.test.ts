import { buildData, buildMoment } from '@test/builders';
import { buildItems, listTriggers } from '@test/notification-schedule';
import { applyDueLetters } from '../letters/due-letters';

describe('the letter notice', () => {
  it('is at 18:00 on the next Sunday and names its letter', () => {
    expect(buildItems('letter', buildData())).toMatchObject([
      { date: '2027-01-17', time: '18:00', title: 'A letter from Buddy', letterId: '2027-01-11' },
    ]);
  });

  it('moves to the following Sunday at 18:00', () => {
    const items = buildItems('letter', buildData(), buildMoment('2027-01-17 18:00'));
    expect(listTriggers(items)).toEqual(['2027-01-24 18:00']);
  });

  it('is absent when its toggle is off', () => {
    expect(buildItems('letter', buildData({ settings: { notifyLetter: false } }))).toEqual([]);
  });

  it('skips a week spent fully on vacation', () => {
    const pastPeriods = [{ startsOn: '2027-01-11', endsOn: '2027-01-17' }];
    const data = buildData({ vacation: { active: false, pastPeriods } });
    const items = buildItems('letter', data, buildMoment('2027-01-17 10:00'));
    expect(listTriggers(items)).toEqual(['2027-01-24 18:00']);
  });

  it('skips a letter that was written before a westward flight', () => {
    const data = applyDueLetters(buildData(), buildMoment('2027-01-17 18:30'));
    const landing = buildMoment('2027-01-17 17:00', 'America/Los_Angeles');
    expect(listTriggers(buildItems('letter', data, landing))).toEqual(['2027-01-24 18:00']);
  });
});
