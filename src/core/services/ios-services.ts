import { randomUUID } from 'expo-crypto';
import { httpAnalytics } from './analytics/http-analytics';
import { readIosBuildConfig } from './build-config/ios-build-config';
import { iosClock } from './clock/ios-clock';
import { IosDateTimePicker } from './date-time-picker/ios-date-time-picker';
import { iosDocumentPicker } from './document-picker/ios-document-picker';
import { iosFileService } from './files/ios-file-service';
import { iosKeyValueStorage } from './key-value-storage/ios-key-value-storage';
import { iosLifecycle } from './lifecycle/ios-lifecycle';
import { iosLinkOpener } from './links/ios-link-opener';
import { iosMailService } from './mail/ios-mail-service';
import { createIosMembershipService } from './membership/ios-membership-service';
import { createIosNotificationService } from './notifications/ios-notification-service';
import { iosRemindersService } from './reminders/ios-reminders-service';
import { iosPhotoPicker } from './photo-picker/ios-photo-picker';
import type { Services } from './services';
import { iosSharingService } from './sharing/ios-sharing-service';
import { iosSystemSettings } from './system-settings/ios-system-settings';
import { createIosWidgetStore } from './widget-store/ios-widget-store';

export function createIosServices(): Services {
  const buildConfig = readIosBuildConfig();
  return {
    buildConfig,
    analytics: httpAnalytics,
    clock: iosClock,
    lifecycle: iosLifecycle,
    storage: iosKeyValueStorage,
    notifications: createIosNotificationService(),
    mail: iosMailService,
    reminders: iosRemindersService,
    membership: createIosMembershipService(buildConfig, iosClock),
    links: iosLinkOpener,
    systemSettings: iosSystemSettings,
    widgetStore: createIosWidgetStore(buildConfig.appGroupId),
    files: iosFileService,
    photoPicker: iosPhotoPicker,
    sharing: iosSharingService,
    documentPicker: iosDocumentPicker,
    DateTimePicker: IosDateTimePicker,
    createId: randomUUID,
  };
}
