import AtSign from 'lucide-react-native/icons/at-sign';
import Eraser from 'lucide-react-native/icons/eraser';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedbackMail } from '@/core/domain/feedback-mail';
import type { MailOutcome } from '@/core/store/feedback-actions';
import { isFrozenMood } from '@/core/domain/mood';
import { useMood } from '@/core/store/use-mood';
import { DataHero } from '@/features/backup';
import { AppText } from '@/ui/components/app-text';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { ScrollContent } from '@/ui/components/scroll-content';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { FadeIn } from '@/ui/motion';
import { spacing } from '@/ui/theme';
import { MailFooter } from './mail-footer';
import { MailPreview } from './mail-preview';
import { ThankYouScene } from './thank-you-scene';
import type { FeedbackActions } from './use-feedback-actions';

const TITLES: Record<MailOutcome['status'], string> = {
  opened: 'Thank you for writing',
  noAccount: 'Mail isn’t set up here',
  openFailed: 'Your mail app didn’t open',
};

function describeNextStep(outcome: MailOutcome): string {
  if (outcome.status === 'opened') {
    return 'Finish up in your mail app. Your draft stays here until you clear it.';
  }
  return outcome.isCopied
    ? 'Your message was copied. Paste it into an email to the address below.'
    : 'Copying didn’t work either. Your message is saved below, where you can select it.';
}

interface FeedbackResultProps {
  outcome: MailOutcome;
  mail: FeedbackMail;
  actions: FeedbackActions;
  onClose: () => void;
}

/** What follows "Write email". It never claims that the mail was sent, which the app cannot know. */
export function FeedbackResult({
  outcome,
  mail,
  actions,
  onClose,
}: FeedbackResultProps): ReactElement {
  const mood = useMood();
  // These two moods are states. Any other depends on the score, which this screen ignores.
  const pausedMood = isFrozenMood(mood) ? mood : undefined;
  const title = TITLES[outcome.status];
  const nextStep = describeNextStep(outcome);
  const isOpened = outcome.status === 'opened';
  const primaryButton = isOpened
    ? { label: 'Done', onPress: onClose }
    : { label: 'Try another mail app', onPress: actions.openOtherMailApp };

  useAnnouncement(`${title}. ${nextStep}`);

  function clearAndClose(): void {
    actions.clearMessage();
    onClose();
  }

  return (
    <ScrollContent
      footer={
        <MailFooter {...primaryButton} isLoading={actions.isOpening} onCopy={actions.copyBody} />
      }
    >
      {isOpened ? (
        <FadeIn style={styles.summary}>
          <ThankYouScene mood={pausedMood ?? 'happy'} />
          <View style={styles.text}>
            <AppText role="heading" variant="heading" isCentered>
              {title}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {nextStep}
            </AppText>
          </View>
        </FadeIn>
      ) : (
        <DataHero mood={pausedMood ?? 'calm'} icon={MailX} title={title} message={nextStep} />
      )}
      <RowGroup>
        {isOpened ? (
          <ListRow
            icon={Eraser}
            title="Clear draft and close"
            hasChevron={false}
            onPress={clearAndClose}
          />
        ) : null}
        <ListRow
          icon={AtSign}
          title={mail.recipient}
          subtitle="Tap to copy the address"
          hasChevron={false}
          onPress={actions.copyRecipient}
        />
        <ListRow icon={Pencil} title="Edit message" onPress={actions.editMessage} />
      </RowGroup>
      {isOpened ? null : <MailPreview mail={mail} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  text: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
});
