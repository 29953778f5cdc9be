import { startAnalyticsSync } from './analytics-sync';
import type { AppStore } from './app-store';
import { startBackupSync } from './backup-sync';
import { startPhotoCleanup } from './journal-photos';
import { startLetterSync } from './letter-sync';
import { startMembershipSync } from './membership-sync';
import { startNotificationSync } from './notification-sync';
import { startPersistence } from './persistence';
import { startTimeSync } from './time-sync';
import { startWidgetSync } from './widget-sync';

/** Starts everything that runs for the lifetime of `store`. Returns the function that stops it. */
export function startSubscribers(store: AppStore): () => void {
  const stopFunctions = [
    // These two come first, so that they see the changes that `startTimeSync` makes at launch.
    startBackupSync(store),
    startAnalyticsSync(store),
    startTimeSync(store),
    startLetterSync(store),
    startPersistence(store),
    startMembershipSync(store),
    startNotificationSync(store),
    startPhotoCleanup(store),
    startWidgetSync(store),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
