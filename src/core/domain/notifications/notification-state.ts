import * as z from 'zod/mini';
import { localDateSchema } from '../local-date';
import { timestampSchema } from '../moment';

/** About three weeks of greetings, kept promises and letter notices. */
const MAX_DELIVERED_ID_COUNT = 30;

const snoozeSchema = z.object({
  taskId: z.string(),
  occurrenceDate: localDateSchema,
  until: timestampSchema,
});
export type Snooze = z.infer<typeof snoozeSchema>;

export const notificationStateSchema = z.object({
  snoozes: z.array(snoozeSchema),
  /** The rate-limited notifications that were pending after the latest sync. */
  scheduledIds: z.array(z.string()),
  /** The rate-limited notifications that were delivered, oldest first. */
  deliveredIds: z.array(z.string()),
});
export type NotificationState = z.infer<typeof notificationStateSchema>;

export const EMPTY_NOTIFICATION_STATE: NotificationState = {
  snoozes: [],
  scheduledIds: [],
  deliveredIds: [],
};

/**
 * iOS does not report a delivery to a closed app, so an ID that was scheduled and is not in
 * `pendingIds` counts as delivered. Returns `state` itself if there is none.
 */
export function recordDeliveries(
  state: NotificationState,
  pendingIds: string[],
): NotificationState {
  const newIds = state.scheduledIds.filter((id) => !pendingIds.includes(id));
  if (newIds.length === 0) return state;
  return {
    ...state,
    scheduledIds: state.scheduledIds.filter((id) => pendingIds.includes(id)),
    deliveredIds: [...state.deliveredIds, ...newIds].slice(-MAX_DELIVERED_ID_COUNT),
  };
}

/** Returns `state` itself if it already holds exactly `scheduledIds`. */
export function recordScheduledIds(
  state: NotificationState,
  scheduledIds: string[],
): NotificationState {
  const isUnchanged =
    scheduledIds.length === state.scheduledIds.length &&
    scheduledIds.every((id) => state.scheduledIds.includes(id));
  return isUnchanged ? state : { ...state, scheduledIds };
}
