import { MONDAY_MORNING } from '@test/builders';
import type { NotificationItem } from './notification';
import { diffSchedule } from './schedule-diff';

function buildItem(id: string, time = '11:00'): NotificationItem {
  return { id, kind: 'reminder', title: id, body: '', date: '2027-01-11', time };
}

describe('diffSchedule', () => {
  it('changes only what differs', () => {
    const pendingItems = [buildItem('same'), buildItem('moved'), buildItem('removed')];
    const schedule = [buildItem('same'), buildItem('moved', '12:00'), buildItem('added')];
    expect(diffSchedule(pendingItems, schedule, MONDAY_MORNING)).toEqual({
      idsToCancel: ['removed'],
      itemsToSchedule: [buildItem('moved', '12:00'), buildItem('added')],
    });
  });

  it('does not cancel a notification that is due this minute', () => {
    expect(diffSchedule([buildItem('due', '09:00')], [], MONDAY_MORNING).idsToCancel).toEqual([]);
  });

  it('counts a notification that is due this minute toward the 60 requests', () => {
    const schedule = Array.from({ length: 60 }, (_, index) => buildItem(String(index)));
    const diff = diffSchedule([buildItem('due', '09:00')], schedule, MONDAY_MORNING);
    expect(diff.itemsToSchedule).toHaveLength(59);
  });
});
