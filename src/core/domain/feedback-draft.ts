import * as z from 'zod/mini';

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'other'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export const feedbackDraftSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  message: z.string(),
});
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

export const EMPTY_FEEDBACK_DRAFT: FeedbackDraft = { category: 'idea', message: '' };
