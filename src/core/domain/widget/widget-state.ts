import * as z from 'zod/mini';

/** Deleted events are remembered for a while, so that a copy of one is recognized. */
const RECENT_EVENT_COUNT = 50;

export const widgetStateSchema = z.object({
  /** Events that were applied or dropped, oldest first. Saved atomically with their effects. */
  handledEventIds: z.array(z.string()),
});
export type WidgetState = z.infer<typeof widgetStateSchema>;

export const EMPTY_WIDGET_STATE: WidgetState = { handledEventIds: [] };

/** `eventIds` must hold every handled event that still has a file. */
export function recordHandledEvents(state: WidgetState, eventIds: string[]): WidgetState {
  const recentIds = state.handledEventIds.slice(-RECENT_EVENT_COUNT);
  return { handledEventIds: [...new Set([...recentIds, ...eventIds])] };
}
