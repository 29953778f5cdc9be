import { buildData } from '@test/builders';
import { createTestStore, setLocalTime } from '@test/test-store';
import { startTimeSync } from './time-sync';

it('changes the date at midnight', async () => {
  setLocalTime('2027-01-11 23:59');
  const store = await createTestStore(buildData());
  startTimeSync(store);
  jest.advanceTimersByTime(60_000);
  expect(store.getState().moment.today).toBe('2027-01-12');
});

it('reads the time zone again on foreground', async () => {
  const store = await createTestStore(buildData());
  startTimeSync(store);
  store.services.lifecycle.emit(false);
  store.services.clock.state.setState({ timeZone: 'Asia/Tokyo' });
  store.services.lifecycle.emit(true);
  expect(store.getState().moment.time).toBe('23:00');
});

it('does not count a tick in the background as activity', async () => {
  const store = await createTestStore(buildData());
  startTimeSync(store);
  const { lastActiveAt } = store.getState().data.pet;
  store.services.lifecycle.emit(false);
  jest.advanceTimersByTime(120_000);
  expect(store.getState().data.pet.lastActiveAt).toBe(lastActiveAt);
});
