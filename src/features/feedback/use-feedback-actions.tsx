import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { FeedbackMail } from '@/core/domain/feedback-mail';
import {
  clearFeedbackMessage,
  composeMail,
  copyToClipboard,
  openMailApp,
  type MailOutcome,
} from '@/core/store/feedback-actions';
import { useAppStore } from '@/core/store/store-context';
import { Icon } from '@/ui/components/icon';
import { useShowToast, type Toast } from '@/ui/components/toast-context';
import { playHaptic } from '@/ui/motion';

export interface FeedbackActions {
  /** The result of the latest attempt to open the mail. Absent while the user is editing. */
  outcome?: MailOutcome;
  isOpening: boolean;
  writeEmail: () => Promise<void>;
  openOtherMailApp: () => Promise<void>;
  copyBody: () => Promise<void>;
  copyRecipient: () => Promise<void>;
  editMessage: () => void;
  clearMessage: () => void;
}

/** The feedback actions for `mail`, with the toasts that report them. */
export function useFeedbackActions(mail: FeedbackMail): FeedbackActions {
  const store = useAppStore();
  const showToast = useShowToast();
  const [outcome, setOutcome] = useState<MailOutcome>();
  const [isOpening, setIsOpening] = useState(false);

  function showStatus(toast: Toast): void {
    // Above the keyboard, the toast would cover the message field on a small phone.
    Keyboard.dismiss();
    showToast(toast);
  }

  function reportCopy(isCopied: boolean, noun: 'text' | 'address'): void {
    playHaptic(isCopied ? 'success' : 'error');
    showStatus({
      message: isCopied ? `The ${noun} was copied.` : `Couldn’t copy the ${noun}. Try again.`,
      leading: <Icon icon={isCopied ? ClipboardCheck : CircleAlert} color="inversePrimary" />,
    });
  }

  async function trackAttempt(attempt: Promise<MailOutcome>): Promise<void> {
    setIsOpening(true);
    const result = await attempt;
    setIsOpening(false);
    setOutcome(result);
    if (result.status !== 'opened') reportCopy(result.isCopied, 'text');
  }

  async function copyBody(): Promise<void> {
    const isCopied = await copyToClipboard(store, mail.body);
    setOutcome((current) =>
      current && current.status !== 'opened' ? { ...current, isCopied } : current,
    );
    reportCopy(isCopied, 'text');
  }

  function clearMessage(): void {
    const undo = clearFeedbackMessage(store);
    showStatus({ message: 'Draft cleared.', action: { label: 'Undo', onPress: undo } });
  }

  return {
    outcome,
    isOpening,
    writeEmail: () => trackAttempt(composeMail(store, mail)),
    openOtherMailApp: () => trackAttempt(openMailApp(store, mail)),
    copyBody,
    copyRecipient: async () => reportCopy(await copyToClipboard(store, mail.recipient), 'address'),
    editMessage: () => setOutcome(undefined),
    clearMessage,
  };
}
