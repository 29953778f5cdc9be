import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '@/core/services/key-value-storage/key-value-storage';
import type { Services } from '@/core/services/services';
import { fakeBuildConfig } from './build-config.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './date-time-picker.fake';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle.fake';
import { createFakeMail, type FakeMail } from './mail.fake';
import { createFakeNotifications, type FakeNotifications } from './notifications.fake';
import { createFakeSystemSettings, type FakeSystemSettings } from './system-settings.fake';
import { createFakeStorage, createMemoryStorage, type FakeStorage } from './storage.fake';
import { createFakeWidgetStore, type FakeWidgetStore } from './widget-store.fake';

export interface FakeServices extends Services {
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  storage: FakeStorage;
  notifications: FakeNotifications;
  mail: FakeMail;
  systemSettings: FakeSystemSettings;
  widgetStore: FakeWidgetStore;
  DateTimePicker: FakeDateTimePicker;
}

export function createFakeServices(
  backingStorage: KeyValueStorage = createMemoryStorage(),
): FakeServices {
  let idCount = 0;
  const clock = createFakeClock();
  return {
    buildConfig: fakeBuildConfig,
    clock,
    lifecycle: createFakeLifecycle(),
    storage: createFakeStorage(backingStorage),
    notifications: createFakeNotifications(clock),
    mail: createFakeMail(),
    systemSettings: createFakeSystemSettings(),
    widgetStore: createFakeWidgetStore(),
    DateTimePicker: createFakeDateTimePicker(),
    createId: () => `id-${++idCount}`,
  };
}

/** The JSON states that the dev entry point keeps across reloads. */
export function getFakeStates(services: FakeServices): Record<string, StoreApi<object>> {
  return {
    clock: services.clock.state,
    storage: services.storage.state,
    notifications: services.notifications.state,
    mail: services.mail.state,
    widgetStore: services.widgetStore.state,
  };
}
