import { detectEvents, isDataReplaced } from '@/core/domain/analytics/detect-events';
import { hasCounts, incrementCounts, type EventCounts } from '@/core/domain/analytics/event-counts';
import type { AppData } from '@/core/domain/app-data';
import { isWelcomeDone } from '@/core/domain/settings';
import { hasProblem } from '@/core/domain/storage-problem';
import type { AppStore } from './app-store';
import { updateDataWithoutActivity } from './update-data';

/** Settings that did not load can have held an opt-out. */
function isCountingAllowed({ settings, storageProblems }: AppData): boolean {
  return (
    settings.analyticsOn && isWelcomeDone(settings) && !hasProblem(storageProblems, 'settings')
  );
}

function setCounts(store: AppStore, analyticsCounts: EventCounts): void {
  updateDataWithoutActivity(store, (data) => ({ ...data, analyticsCounts }));
}

/** Runs on each update, because a coalesced call could not tell one action from the next. */
function countEvents(store: AppStore, previous: AppData, current: AppData): void {
  const counts = current.analyticsCounts;
  if (!isCountingAllowed(current) || isDataReplaced(previous, current)) {
    if (hasCounts(counts)) setCounts(store, {});
    return;
  }
  const events = detectEvents(previous, current);
  if (events.length > 0) setCounts(store, incrementCounts(counts, events));
}

function sendCounts(store: AppStore, url: string): void {
  const { data } = store.getState();
  if (!hasCounts(data.analyticsCounts)) return;
  setCounts(store, {});
  if (!isCountingAllowed(data)) return;
  // Counts that cannot be delivered are dropped.
  store.services.analytics.send(url, data.analyticsCounts).catch(() => undefined);
}

/**
 * Counts events and sends the queue at launch and on each return to the foreground, since iOS
 * suspends a request that starts on leaving. A build with no `analyticsUrl` counts nothing.
 */
export function startAnalyticsSync(store: AppStore): () => void {
  const url = store.services.buildConfig.analyticsUrl;
  if (url === undefined) return () => undefined;

  sendCounts(store, url);
  // Tracked here because a listener that updates the store makes zustand report a change twice.
  let previous = store.getState().data;
  const stopFunctions = [
    store.subscribe(({ data }) => {
      const before = previous;
      previous = data;
      if (data !== before) countEvents(store, before, data);
    }),
    store.services.lifecycle.subscribe((isForeground) => {
      if (isForeground) sendCounts(store, url);
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
