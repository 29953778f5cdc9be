import * as z from 'zod/mini';
import { eventCountsSchema } from './analytics/event-counts';
import { completionSchema } from './completion';
import { EMPTY_FEEDBACK_DRAFT, feedbackDraftSchema } from './feedback-draft';
import { journalEntrySchema, unusedPhotoSchema } from './journal-entry';
import { weeklyLetterSchema } from './letters/letter';
import { membershipSchema } from './membership';
import type { Moment } from './moment';
import { NEUTRAL_SCORE } from './mood';
import {
  EMPTY_NOTIFICATION_STATE,
  notificationStateSchema,
} from './notifications/notification-state';
import { getNextPenaltyDate } from './penalty';
import { DEFAULT_PET_NAME, petInteractionSchema, petStateSchema } from './pet';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';
import { storageProblemSchema } from './storage-problem';
import { taskSchema } from './task';
import { createInbox, taskListSchema } from './task-list';
import { vacationSchema } from './vacation';
import { EMPTY_WIDGET_STATE, widgetStateSchema } from './widget/widget-state';

/** Each property is one stored collection: an array of records with an `id`, or a single object. */
export const appDataSchema = z.object({
  lists: z.array(taskListSchema),
  tasks: z.array(taskSchema),
  completions: z.array(completionSchema),
  pet: petStateSchema,
  petInteractions: z.array(petInteractionSchema),
  journalEntries: z.array(journalEntrySchema),
  unusedPhotos: z.array(unusedPhotoSchema),
  letters: z.array(weeklyLetterSchema),
  vacation: vacationSchema,
  settings: settingsSchema,
  membership: membershipSchema,
  feedbackDraft: feedbackDraftSchema,
  notificationState: notificationStateSchema,
  widgetState: widgetStateSchema,
  analyticsCounts: eventCountsSchema,
  storageProblems: z.array(storageProblemSchema),
});
export type AppData = z.infer<typeof appDataSchema>;

export const COLLECTION_NAMES = z.keyof(appDataSchema).options;
export type CollectionName = keyof AppData;

export function createInitialData({ now, today }: Moment): AppData {
  return {
    lists: [createInbox(now)],
    tasks: [],
    completions: [],
    pet: {
      name: DEFAULT_PET_NAME,
      moodScore: NEUTRAL_SCORE,
      lastUpdated: now,
      lastActiveAt: now,
      nextPenaltyDate: getNextPenaltyDate(today),
    },
    petInteractions: [],
    journalEntries: [],
    unusedPhotos: [],
    letters: [],
    vacation: { active: false, pastPeriods: [] },
    settings: DEFAULT_SETTINGS,
    membership: { status: 'none' },
    feedbackDraft: EMPTY_FEEDBACK_DRAFT,
    notificationState: EMPTY_NOTIFICATION_STATE,
    widgetState: EMPTY_WIDGET_STATE,
    analyticsCounts: {},
    storageProblems: [],
  };
}
