import { shallow } from 'zustand/shallow';
import type { AppStore } from './app-store';
import { refreshTime } from './update-data';

function refreshLocale(store: AppStore): void {
  const locale = store.services.clock.getLocale();
  if (!shallow(locale, store.getState().locale)) store.setState({ locale });
}

/** Refreshes the time at launch, on foreground and on each minute tick in the foreground. */
export function startTimeSync(store: AppStore): () => void {
  const { clock, lifecycle } = store.services;
  let isInForeground = true;

  refreshTime(store);
  const unsubscribeFromClock = clock.subscribe(() => {
    if (isInForeground) refreshTime(store);
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
    isInForeground = isForeground;
    if (!isForeground) return;
    refreshLocale(store);
    refreshTime(store);
  });
  return () => {
    unsubscribeFromClock();
    unsubscribeFromLifecycle();
  };
}
