import type { Analytics } from './analytics/analytics';
import type { BuildConfig } from './build-config/build-config';
import type { Clock } from './clock/clock';
import type { DateTimePicker } from './date-time-picker/date-time-picker';
import type { DocumentPicker } from './document-picker/document-picker';
import type { FileService } from './files/file-service';
import type { KeyValueStorage } from './key-value-storage/key-value-storage';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { LinkOpener } from './links/link-opener';
import type { MailService } from './mail/mail-service';
import type { MembershipService } from './membership/membership-service';
import type { NotificationService } from './notifications/notification-service';
import type { PhotoPicker } from './photo-picker/photo-picker';
import type { SharingService } from './sharing/sharing-service';
import type { RemindersService } from './reminders/reminders-service';
import type { SystemSettings } from './system-settings/system-settings';
import type { WidgetStore } from './widget-store/widget-store';

/** Everything that differs between the phone and development. An entry point supplies it. */
export interface Services {
  buildConfig: BuildConfig;
  analytics: Analytics;
  clock: Clock;
  lifecycle: Lifecycle;
  storage: KeyValueStorage;
  notifications: NotificationService;
  mail: MailService;
  reminders: RemindersService;
  membership: MembershipService;
  links: LinkOpener;
  systemSettings: SystemSettings;
  widgetStore: WidgetStore;
  files: FileService;
  photoPicker: PhotoPicker;
  sharing: SharingService;
  documentPicker: DocumentPicker;
  DateTimePicker: DateTimePicker;
  createId(): string;
}
