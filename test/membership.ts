import { act } from 'expo-router/testing-library';
import type { AppData } from '@/core/domain/app-data';
import { DAY_MS } from '@/core/domain/local-date';
import type { FakeServices } from '@dev/fake-services';
import { buildData, buildTask, MONDAY_MORNING } from './builders';
import { advanceTimers, renderApp } from './render-app';
import { createTestServices } from './test-store';

export type MembershipState = Partial<ReturnType<FakeServices['membership']['state']['getState']>>;

export const TASK = buildTask({ title: 'Call', notes: 'Ask for Sam', dueDate: '2027-01-11' });
export const MEMBER_DATA = buildData({ tasks: [TASK] });
export const NEW_USER_DATA: AppData = { ...MEMBER_DATA, membership: { status: 'none' } };
export const LAPSED_DATA: AppData = {
  ...MEMBER_DATA,
  membership: { status: 'lapsed', expiresAt: MONDAY_MORNING.now - 4 * DAY_MS },
};
export const JOIN_YEARLY_LABEL = 'Join for $29.99 a year';

export async function launchApp(data: AppData, url = '/', membershipState: MembershipState = {}) {
  const services = await createTestServices(data);
  services.membership.state.setState(membershipState);
  return renderApp({ services, url });
}

export async function changeMembership(change: () => void) {
  act(change);
  await advanceTimers(0);
}
