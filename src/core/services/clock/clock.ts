import type { Locale } from '@/core/domain/format';
import type { Timestamp } from '@/core/domain/moment';

export interface Clock {
  getNow(): Timestamp;
  /** The current IANA time zone name. */
  getTimeZone(): string;
  getLocale(): Locale;
  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
