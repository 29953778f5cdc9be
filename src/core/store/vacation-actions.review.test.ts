import { buildData } from '@test/builders';
import { createAwayStore, DUE_TUESDAY, EXPIRING_MEMBERSHIP, openAppAt } from '@test/vacation';
import { selectReviewTasks } from '@/core/domain/absence-tasks';
import { answerReview, returnFromVacation, startVacation } from './vacation-actions';

describe('the review', () => {
  it('stays pending until it is answered', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAppAt(store, '2027-01-13 09:00');
    expect(openAppAt(store, '2027-01-15 09:00').pet.lastReturn).toMatchObject({
      absentFrom: '2027-01-11',
      isReviewPending: true,
    });
  });

  it('is not opened by a task that comes due after a return with no tasks', async () => {
    const store = await createAwayStore(undefined, buildData({ tasks: [DUE_TUESDAY] }));
    returnFromVacation(store);
    expect(openAppAt(store, '2027-01-13 09:00').pet.lastReturn?.isReviewPending).toBe(false);
  });

  it('covers an earlier vacation whose review was not answered', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAppAt(store, '2027-01-13 09:00');
    startVacation(store, '2027-01-14');
    expect(openAppAt(store, '2027-01-15 09:00').pet.lastReturn?.absentFrom).toBe('2027-01-11');
  });

  it('ignores a second answer', async () => {
    const store = await createAwayStore('2027-01-12', buildData({ tasks: [DUE_TUESDAY] }));
    openAppAt(store, '2027-01-13 09:00');
    const reviewTasks = selectReviewTasks([DUE_TUESDAY], '2027-01-11', '2027-01-13');
    const answer = { reviewTasks, skippedTaskIds: [], choice: 'today' as const };
    answerReview(store, answer);
    expect(answerReview(store, answer)).toBeUndefined();
  });

  it('moves nothing and stays pending without access', async () => {
    const data = buildData({ tasks: [DUE_TUESDAY], membership: EXPIRING_MEMBERSHIP });
    const store = await createAwayStore('2027-01-12', data);
    openAppAt(store, '2027-01-14 09:00');
    const reviewTasks = selectReviewTasks([DUE_TUESDAY], '2027-01-11', '2027-01-14');
    answerReview(store, { reviewTasks, skippedTaskIds: [], choice: 'today' });
    expect(store.getState().data).toMatchObject({
      tasks: [{ dueDate: '2027-01-12' }],
      pet: { lastReturn: { isReviewPending: true } },
    });
  });
});
