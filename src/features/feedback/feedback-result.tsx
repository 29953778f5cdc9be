import AtSign from 'lucide-react-native/icons/at-sign';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { FeedbackMail } from '@/core/domain/feedback-mail';
import { getMood, type Mood } from '@/core/domain/mood';
import type { AppState } from '@/core/store/app-store';
import type { MailOutcome } from '@/core/store/feedback-actions';
import { useAppState } from '@/core/store/store-context';
import { Pet } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { ScrollContent } from '@/ui/components/scroll-content';
import { FadeIn } from '@/ui/motion';
import { spacing } from '@/ui/theme';
import { MailFooter } from './mail-footer';
import { MailPreview } from './mail-preview';
import { ThankYouScene } from './thank-you-scene';
import type { FeedbackActions } from './use-feedback-actions';

const PET_SIZE = 120;

const TITLES: Record<MailOutcome['status'], string> = {
  opened: 'Thank you for writing',
  noAccount: 'Mail isn’t set up here',
  openFailed: 'Your mail app didn’t open',
};

/** The pet is glad of feedback at any score, but stays asleep or at the beach. */
function selectFeedbackMood({ data, moment }: AppState): Mood {
  const mood = getMood(data, moment.now);
  return mood === 'sleeping' || mood === 'away' ? mood : 'happy';
}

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
  const mood = useAppState(selectFeedbackMood);
  const title = TITLES[outcome.status];
  const nextStep = describeNextStep(outcome);
  const isOpened = outcome.status === 'opened';
  const primaryButton = isOpened
    ? { label: 'Done', onPress: onClose }
    : { label: 'Try another mail app', onPress: actions.openOtherMailApp };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${nextStep}`);
  }, [title, nextStep]);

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
      <FadeIn key={outcome.status} style={styles.summary}>
        {isOpened ? (
          <ThankYouScene mood={mood} />
        ) : (
          <View style={styles.pet}>
            <Pet mood={mood} size={PET_SIZE} />
          </View>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {nextStep}
          </AppText>
        </View>
      </FadeIn>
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
  pet: { alignItems: 'center' },
  text: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
});
