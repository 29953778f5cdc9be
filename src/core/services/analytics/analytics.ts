import type { EventCounts } from '@/core/domain/analytics/event-counts';

export interface Analytics {
  /** Rejects when `url` cannot be reached. */
  send(url: string, counts: EventCounts): Promise<void>;
}
