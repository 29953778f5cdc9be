import { COLLECTION_NAMES, type AppData } from '@/core/domain/app-data';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '@/core/storage/keys';
import type { FakeServices } from './fake-services';
import { seedSamplePhotos } from './scenarios/journal';

/** Stores `data` as an earlier launch would have, and puts the fakes in the matching state. */
export async function seedData(services: FakeServices, data: AppData): Promise<void> {
  await services.storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  for (const name of COLLECTION_NAMES)
    await services.storage.setItem(name, JSON.stringify(data[name]));
  await seedSamplePhotos(services.files, data.journalEntries);
  services.membership.seed(data.membership);
  services.notifications.state.setState({ permission: 'granted' });
}
