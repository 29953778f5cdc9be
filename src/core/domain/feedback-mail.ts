import { FEEDBACK_CATEGORY_LABELS, type FeedbackDraft } from './feedback-draft';

export interface FeedbackMail {
  recipient: string;
  subject: string;
  body: string;
}

const LONE_SURROGATE_PATTERN =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The one source of the preview, the `mailto:` URL and the copied text. */
export function buildFeedbackMail(
  draft: FeedbackDraft,
  recipient: string,
  appVersion: string,
): FeedbackMail {
  const category = FEEDBACK_CATEGORY_LABELS[draft.category];
  // A lone surrogate has no UTF-8 encoding, and `encodeURIComponent` throws on it.
  const message = draft.message.trim().replace(LONE_SURROGATE_PATTERN, REPLACEMENT_CHARACTER);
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
