import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { FadeIn } from '@/ui/motion';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';

interface StepQuestionProps {
  title: string;
  description?: string;
  /** The control that takes the answer. */
  children: ReactNode;
}

export function StepQuestion({ title, description, children }: StepQuestionProps): ReactElement {
  // VoiceOver's focus stays on the bottom button when the step changes.
  useAnnouncement(title);

  return (
    <FadeIn style={[styles.question, Boolean(description) && styles.spacious]}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {description ? (
          <AppText color="textSecondary" isCentered style={styles.description}>
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
  spacious: { paddingVertical: spacing.xs },
  text: { alignItems: 'center', gap: spacing.xs },
  description: { maxWidth: 310 },
});
