import { DAY_MS } from '@/core/domain/local-date';
import { refreshTime } from '@/core/store/update-data';
import { startVacation } from '@/core/store/vacation-actions';
import { buildData, buildTask, MONDAY_MORNING } from './builders';
import { createTestStore, setLocalTime, type TestStore } from './test-store';

export const DUE_TUESDAY = buildTask({ title: 'Call', dueDate: '2027-01-12' });
/** Access ends on Wednesday at 09:00, after the grace period. */
export const EXPIRING_MEMBERSHIP = {
  status: 'active' as const,
  expiresAt: MONDAY_MORNING.now - DAY_MS,
};

/** Brings the app to the foreground at a local `YYYY-MM-DD HH:mm`. */
export function openAppAt(
  store: TestStore,
  dateTime: string,
  timeZone = store.services.clock.getTimeZone(),
) {
  store.services.clock.state.setState({ timeZone });
  setLocalTime(dateTime, timeZone);
  refreshTime(store);
  return store.getState().data;
}

export async function createAwayStore(endsOn: string | undefined, data = buildData()) {
  const store = await createTestStore(data);
  startVacation(store, endsOn);
  return store;
}
