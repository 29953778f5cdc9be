import { MINUTE_MS } from '@/core/domain/local-date';
import type { Timestamp } from '@/core/domain/moment';

/** Calls `listener` whenever `getNow` reaches a new minute. Returns the unsubscribe function. */
export function subscribeToMinutes(getNow: () => Timestamp, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (getNow() % MINUTE_MS),
    );
  }
  scheduleTick();
  return () => clearTimeout(timer);
}
