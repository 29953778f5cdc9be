import * as z from 'zod/mini';
import { createTextSchema } from './text';

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'other'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export const FEEDBACK_CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  bug: 'Bug',
  idea: 'Idea',
  other: 'Other',
};

export const MAX_FEEDBACK_LENGTH = 2000;

/** The stored draft. It has no limits, so that it holds whatever was typed. */
export const feedbackDraftSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  message: z.string(),
});
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

export const feedbackInputSchema = z.extend(feedbackDraftSchema, {
  message: createTextSchema(MAX_FEEDBACK_LENGTH, 'Write a few words first.'),
});

export const EMPTY_FEEDBACK_DRAFT: FeedbackDraft = { category: 'idea', message: '' };

/** Puts `clearedMessage` back, ahead of anything typed since it was cleared. */
export function restoreClearedMessage(draft: FeedbackDraft, clearedMessage: string): FeedbackDraft {
  const message = draft.message ? `${clearedMessage}\n\n${draft.message}` : clearedMessage;
  return { ...draft, message };
}
