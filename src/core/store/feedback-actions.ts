import { restoreClearedMessage, type FeedbackDraft } from '@/core/domain/feedback-draft';
import { buildMailtoUrl, type FeedbackMail } from '@/core/domain/feedback-mail';
import type { AppStore } from './app-store';
import { updateData } from './update-data';

/** `opened` means that a mail app took the URL. Whether the user sends the mail is unknown. */
export type MailOutcome =
  { status: 'opened' } | { status: 'noAccount' | 'openFailed'; isCopied: boolean };

export function updateFeedbackDraft(store: AppStore, changes: Partial<FeedbackDraft>): void {
  updateData(store, (data) => ({ ...data, feedbackDraft: { ...data.feedbackDraft, ...changes } }));
}

/** Clears the draft's message and returns the function that undoes it. */
export function clearFeedbackMessage(store: AppStore): () => void {
  const { message } = store.getState().data.feedbackDraft;
  updateFeedbackDraft(store, { message: '' });
  return () => {
    updateFeedbackDraft(store, restoreClearedMessage(store.getState().data.feedbackDraft, message));
  };
}

/** Resolves to whether `text` is on the clipboard. */
export async function copyToClipboard(store: AppStore, text: string): Promise<boolean> {
  try {
    await store.services.mail.copyText(text);
    return true;
  } catch {
    return false;
  }
}

/** Opens `mail` in the default mail app, with no check for an account. Copies it on failure. */
export async function openMailApp(store: AppStore, mail: FeedbackMail): Promise<MailOutcome> {
  try {
    await store.services.mail.openUrl(buildMailtoUrl(mail));
    return { status: 'opened' };
  } catch {
    return { status: 'openFailed', isCopied: await copyToClipboard(store, mail.body) };
  }
}

/** `openMailApp` after a check for an account, because iOS opens a `mailto:` URL without one. */
export async function composeMail(store: AppStore, mail: FeedbackMail): Promise<MailOutcome> {
  const hasAccount = await store.services.mail.isAvailable().catch(() => false);
  if (hasAccount) return openMailApp(store, mail);
  return { status: 'noAccount', isCopied: await copyToClipboard(store, mail.body) };
}
