import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';
import type { Services } from '@/core/services/services';
import { createFakeAnalytics, type FakeAnalytics } from './analytics.fake';
import { fakeBuildConfig } from './build-config.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './date-time-picker.fake';
import { createFakeDocumentPicker, type FakeDocumentPicker } from './document-picker.fake';
import { createFakeFiles, type FakeFiles } from './files.fake';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle.fake';
import { createFakeLinks, type FakeLinks } from './links.fake';
import { createFakeMail, type FakeMail } from './mail.fake';
import { createFakeMembership, type FakeMembership } from './membership.fake';
import { createFakeNotifications, type FakeNotifications } from './notifications.fake';
import { createFakePhotoPicker, type FakePhotoPicker } from './photo-picker.fake';
import { createFakeSharing, type FakeSharing } from './sharing.fake';
import { createFakeReminders, type FakeReminders } from './reminders.fake';
import { createFakeSystemSettings, type FakeSystemSettings } from './system-settings.fake';
import { createFakeStorage, createMemoryStorage, type FakeStorage } from './storage.fake';
import { createFakeWidgetStore, type FakeWidgetStore } from './widget-store.fake';

export interface FakeServices extends Services {
  analytics: FakeAnalytics;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  storage: FakeStorage;
  notifications: FakeNotifications;
  mail: FakeMail;
  reminders: FakeReminders;
  membership: FakeMembership;
  links: FakeLinks;
  systemSettings: FakeSystemSettings;
  widgetStore: FakeWidgetStore;
  files: FakeFiles;
  photoPicker: FakePhotoPicker;
  sharing: FakeSharing;
  documentPicker: FakeDocumentPicker;
  DateTimePicker: FakeDateTimePicker;
}

export function createFakeServices(
  backingStorage: KeyValueStorage = createMemoryStorage(),
): FakeServices {
  let idCount = 0;
  const clock = createFakeClock();
  const storage = createFakeStorage(backingStorage);
  const files = createFakeFiles(storage);
  const sharing = createFakeSharing(files);
  return {
    buildConfig: fakeBuildConfig,
    analytics: createFakeAnalytics(),
    clock,
    lifecycle: createFakeLifecycle(),
    storage,
    notifications: createFakeNotifications(clock),
    mail: createFakeMail(),
    reminders: createFakeReminders(clock),
    membership: createFakeMembership(clock),
    links: createFakeLinks(),
    systemSettings: createFakeSystemSettings(),
    widgetStore: createFakeWidgetStore(),
    files,
    photoPicker: createFakePhotoPicker(files),
    sharing,
    documentPicker: createFakeDocumentPicker(files, sharing),
    DateTimePicker: createFakeDateTimePicker(),
    createId: () => `id-${++idCount}`,
  };
}

/** The JSON states that the dev entry point keeps across reloads. */
export function getFakeStates(services: FakeServices): Record<string, StoreApi<object>> {
  return {
    analytics: services.analytics.state,
    clock: services.clock.state,
    storage: services.storage.state,
    notifications: services.notifications.state,
    membership: services.membership.state,
    mail: services.mail.state,
    reminders: services.reminders.state,
    photoPicker: services.photoPicker.state,
    widgetStore: services.widgetStore.state,
  };
}
