import { randomUUID } from 'expo-crypto';
import { readIosBuildConfig } from './build-config/ios-build-config';
import { iosClock } from './clock/ios-clock';
import { IosDateTimePicker } from './date-time-picker/ios-date-time-picker';
import { iosKeyValueStorage } from './key-value-storage/ios-key-value-storage';
import { iosLifecycle } from './lifecycle/ios-lifecycle';
import { iosMailService } from './mail/ios-mail-service';
import { createIosNotificationService } from './notifications/ios-notification-service';
import type { Services } from './services';
import { iosSystemSettings } from './system-settings/ios-system-settings';
import { createIosWidgetStore } from './widget-store/ios-widget-store';

export function createIosServices(): Services {
  const buildConfig = readIosBuildConfig();
  return {
    buildConfig,
    clock: iosClock,
    lifecycle: iosLifecycle,
    storage: iosKeyValueStorage,
    notifications: createIosNotificationService(),
    mail: iosMailService,
    systemSettings: iosSystemSettings,
    widgetStore: createIosWidgetStore(buildConfig.appGroupId),
    DateTimePicker: IosDateTimePicker,
    createId: randomUUID,
  };
}
