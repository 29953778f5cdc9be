import type { AppData } from '@/core/domain/app-data';
import { loadData } from '@/core/storage/load-data';
import { createAppStore, readMoment, type AppStore } from '@/core/store/app-store';
import { createFakeServices, type FakeServices } from '@dev/fake-services';
import { seedData } from '@dev/seed-data';
import { buildMoment, TEST_TIME_ZONE } from './builders';

export type TestStore = AppStore & { services: FakeServices };

/** Fake services in the test time zone and an en-US locale, holding `data` if it is given. */
export async function createTestServices(data?: AppData): Promise<FakeServices> {
  const services = createFakeServices();
  services.clock.state.setState({
    timeZone: TEST_TIME_ZONE,
    locale: { languageTag: 'en-US', uses24HourClock: false },
  });
  if (data) await seedData(services, data);
  return services;
}

/** A store on fake services. Call `startSubscribers` on it to run persistence and the rest. */
export async function createTestStore(data?: AppData): Promise<TestStore> {
  const services = await createTestServices(data);
  return { ...(await createAppStore(services)), services };
}

/** Sets the system time to a local `YYYY-MM-DD HH:mm` without running timers. */
export function setLocalTime(dateTime: string, timeZone = TEST_TIME_ZONE): void {
  jest.setSystemTime(buildMoment(dateTime, timeZone).now);
}

/** What a relaunch would load. */
export async function loadStoredData(services: FakeServices): Promise<AppData> {
  return (await loadData(services.storage, readMoment(services.clock))).data;
}
