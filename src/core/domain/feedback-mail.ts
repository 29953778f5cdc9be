import { FEEDBACK_CATEGORY_LABELS, type FeedbackDraft } from './feedback-draft';
import { replaceLoneSurrogates } from './text';

export interface FeedbackMail {
  recipient: string;
  subject: string;
  body: string;
}

/** The one source of the preview, the `mailto:` URL and the copied text. */
export function buildFeedbackMail(
  draft: FeedbackDraft,
  recipient: string,
  appVersion: string,
): FeedbackMail {
  const category = FEEDBACK_CATEGORY_LABELS[draft.category];
  const message = replaceLoneSurrogates(draft.message.trim());
  const details = `Category: ${category}\nApp version: ${appVersion}`;
  return {
    recipient,
    subject: `Pet Do List feedback: ${category}`,
    body: message ? `${message}\n\n${details}` : details,
  };
}

/** `URLSearchParams` is unsuitable: it encodes a space as "+", which a mail app keeps as "+". */
export function buildMailtoUrl({ recipient, subject, body }: FeedbackMail): string {
  const address = recipient.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
