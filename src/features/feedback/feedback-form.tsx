import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  feedbackInputSchema,
  MAX_FEEDBACK_LENGTH,
  type FeedbackDraft,
} from '@/core/domain/feedback-draft';
import type { FeedbackMail } from '@/core/domain/feedback-mail';
import { formatNumber } from '@/core/domain/format';
import { countCharacters } from '@/core/domain/text';
import { updateFeedbackDraft } from '@/core/store/feedback-actions';
import { useAppStore } from '@/core/store/store-context';
import { ScrollContent } from '@/ui/components/scroll-content';
import { SectionHeader } from '@/ui/components/section-header';
import { TextField } from '@/ui/components/text-field';
import { playHaptic } from '@/ui/motion';
import { spacing } from '@/ui/theme';
import { CATEGORY_DETAILS } from './category-details';
import { CategoryPicker } from './category-picker';
import { MailFooter } from './mail-footer';
import { MailPreview } from './mail-preview';
import type { FeedbackActions } from './use-feedback-actions';

interface FeedbackFormProps {
  draft: FeedbackDraft;
  mail: FeedbackMail;
  actions: FeedbackActions;
}

function formatCounter(message: string): string {
  return `${formatNumber(countCharacters(message.trim()))} / ${formatNumber(MAX_FEEDBACK_LENGTH)}`;
}

/** The store holds the values, so that every keystroke is saved. The form only validates them. */
export function FeedbackForm({ draft, mail, actions }: FeedbackFormProps): ReactElement {
  const store = useAppStore();
  const { control, handleSubmit, trigger, clearErrors } = useForm({
    resolver: zodResolver(feedbackInputSchema),
    values: draft,
    resetOptions: { keepErrors: true },
  });
  const {
    field: { ref: messageRef },
    fieldState,
  } = useController({ control, name: 'message' });
  const { prompt, placeholder } = CATEGORY_DETAILS[draft.category];

  // A message that is too long is reported as it is typed, and a blank one only on submit.
  useEffect(() => {
    if (draft.message.trim()) void trigger('message');
    else clearErrors('message');
  }, [draft.message, trigger, clearErrors]);

  return (
    <ScrollContent
      footer={
        <MailFooter
          label="Write email"
          icon={Mail}
          isLoading={actions.isOpening}
          onPress={handleSubmit(actions.writeEmail, () => playHaptic('error'))}
          onCopy={actions.copyBody}
        />
      }
    >
      <View style={styles.editor}>
        <CategoryPicker
          value={draft.category}
          onChange={(category) => updateFeedbackDraft(store, { category })}
        />
        <View>
          <SectionHeader title={prompt} />
          <TextField
            ref={messageRef}
            label="Message"
            isLabelHidden
            multiline
            placeholder={placeholder}
            value={draft.message}
            onChangeText={(message) => updateFeedbackDraft(store, { message })}
            error={fieldState.error?.message}
            counter={formatCounter(draft.message)}
            style={styles.input}
          />
        </View>
      </View>
      <MailPreview mail={mail} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  editor: { paddingTop: spacing.xxs, gap: spacing.sm },
  // Beyond maxHeight the field scrolls, which keeps the counter and the error above the keyboard.
  input: { minHeight: 132, maxHeight: 176 },
});
