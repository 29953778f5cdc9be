import type { AppStore } from './app-store';

/**
 * Calls `listener` `delayMs` after the latest change to the data, so the screen updates first and a
 * burst of changes causes one call. A waiting call runs at once when the app leaves the foreground.
 * The first call is scheduled on subscribing. Returns the unsubscribe function.
 */
export function subscribeToData(
  store: AppStore,
  delayMs: number,
  listener: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancelCall(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  function runCall(): void {
    cancelCall();
    listener();
  }
  function scheduleCall(): void {
    cancelCall();
    timer = setTimeout(runCall, delayMs);
  }

  scheduleCall();
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.data !== previousState.data) scheduleCall();
  });
  const unsubscribeFromLifecycle = store.services.lifecycle.subscribe((isForeground) => {
    if (!isForeground && timer !== undefined) runCall();
  });
  return () => {
    cancelCall();
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
