export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
