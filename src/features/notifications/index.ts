export { NotificationPermissionNotice } from './notification-permission-notice';
export { NotificationRouter } from './notification-router';
export { NotificationSettings } from './notification-settings';
