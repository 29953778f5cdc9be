import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MAX_ENTRY_LENGTH, type EntryFormValues } from '@/core/domain/journal-form';
import { formatCounterNearLimit } from '@/core/domain/text';
import { TextField } from '@/ui/components/text-field';
import { createStyles, radius, spacing } from '@/ui/theme';
import { useDailyPrompt } from '../use-daily-prompt';

/** It grows with its text, so a long entry reads as one page. */
export function EntryTextField({ shouldFocus }: { shouldFocus: boolean }): ReactElement {
  const styles = useStyles();
  const prompt = useDailyPrompt();
  const {
    field: { ref: inputRef, value: text, onChange: setText },
    fieldState,
  } = useController<EntryFormValues, 'text'>({ name: 'text' });
  return (
    <TextField
      ref={inputRef}
      label="Your moment"
      isLabelHidden
      placeholder={prompt}
      value={text}
      onChangeText={setText}
      error={fieldState.error?.message}
      counter={formatCounterNearLimit(text, MAX_ENTRY_LENGTH)}
      autoFocus={shouldFocus}
      multiline
      scrollEnabled={false}
      style={styles.input}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  input: {
    minHeight: 148,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: 18,
    lineHeight: 26,
    borderRadius: radius.card,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
