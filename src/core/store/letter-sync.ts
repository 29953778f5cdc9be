import type { AppStore } from './app-store';
import { writeDueLetters } from './letter-actions';
import { subscribeToData } from './subscribe-to-data';

/** Writes the due letters after launch, foreground and each minute tick, which all change the data. */
export function startLetterSync(store: AppStore): () => void {
  let isInForeground = true;
  const stopFunctions = [
    store.services.lifecycle.subscribe((isForeground) => {
      isInForeground = isForeground;
    }),
    subscribeToData(store, 0, () => {
      // In the background, widget events that belong in the letter may not be applied yet.
      if (isInForeground) writeDueLetters(store);
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
