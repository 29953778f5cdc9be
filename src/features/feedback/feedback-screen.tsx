import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { buildFeedbackMail } from '@/core/domain/feedback-mail';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { IconButton } from '@/ui/components/icon-button';
import { Screen } from '@/ui/components/screen';
import { goBack } from '@/ui/navigation/go-back';
import { StackHeader } from '@/ui/navigation/stack-header';
import { FeedbackForm } from './feedback-form';
import { FeedbackResult } from './feedback-result';
import { useFeedbackActions } from './use-feedback-actions';

/** It uses no navigation hook and no sheet, because the error screen shows it with no navigator. */
export function FeedbackScreen({ onClose = goBack }: { onClose?: () => void }): ReactElement {
  const { feedbackEmail, version } = useAppStore().services.buildConfig;
  const draft = useAppState((state) => state.data.feedbackDraft);
  const mail = buildFeedbackMail(draft, feedbackEmail, version);
  const actions = useFeedbackActions(mail);
  const { outcome } = actions;
  return (
    <Screen>
      <StackHeader title="Feedback" onBack={onClose}>
        {draft.message && !outcome ? (
          <IconButton icon={Eraser} label="Clear draft" onPress={actions.clearMessage} />
        ) : null}
      </StackHeader>
      {outcome ? (
        <FeedbackResult outcome={outcome} mail={mail} actions={actions} onClose={onClose} />
      ) : (
        <FeedbackForm draft={draft} mail={mail} actions={actions} />
      )}
    </Screen>
  );
}
