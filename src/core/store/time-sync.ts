import { shallow } from 'zustand/shallow';
import type { AppStore } from './app-store';
import { refreshTime } from './update-data';
import { applyPendingWidgetEvents } from './widget-events';

function refreshLocale(store: AppStore): void {
  const locale = store.services.clock.getLocale();
  if (!shallow(locale, store.getState().locale)) store.setState({ locale });
}

/**
 * Widget events come first, because they precede the decay, penalty or return that is due now. Call
 * it before handling input that iOS can deliver ahead of the foreground event.
 */
export function applyEventsAndRefresh(store: AppStore): void {
  applyPendingWidgetEvents(store);
  refreshTime(store);
}

/** Refreshes the time at launch, on foreground and on each minute tick in the foreground. */
export function startTimeSync(store: AppStore): () => void {
  const { clock, lifecycle } = store.services;
  let isInForeground = true;

  applyEventsAndRefresh(store);
  const unsubscribeFromClock = clock.subscribe(() => {
    if (isInForeground) applyEventsAndRefresh(store);
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
    isInForeground = isForeground;
    if (!isForeground) return;
    refreshLocale(store);
    applyEventsAndRefresh(store);
  });
  return () => {
    unsubscribeFromClock();
    unsubscribeFromLifecycle();
  };
}
