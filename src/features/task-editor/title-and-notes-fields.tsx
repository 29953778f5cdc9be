import { memo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/core/domain/task';
import type { TaskFormValues } from '@/core/domain/task-form';
import { formatCounterNearLimit } from '@/core/domain/text';
import { TextField } from '@/ui/components/text-field';
import { createStyles, MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from '@/ui/theme';

/** A longer title uses a smaller type size. */
const MAX_LARGE_TITLE_LENGTH = 60;

export const TitleAndNotesFields = memo(function TitleAndNotesFields({
  shouldFocusTitle,
}: {
  shouldFocusTitle: boolean;
}): ReactElement {
  const styles = useStyles();
  const {
    field: { ref: titleRef, value: title, onChange: setTitle },
    fieldState: titleState,
  } = useController<TaskFormValues, 'title'>({ name: 'title' });
  const {
    field: { ref: notesRef, value: notes, onChange: setNotes },
    fieldState: notesState,
  } = useController<TaskFormValues, 'notes'>({ name: 'notes' });

  return (
    <View style={styles.fields}>
      <TextField
        ref={titleRef}
        label="Title"
        isLabelHidden
        placeholder="Name your task…"
        value={title}
        // The field wraps, but a title is one line, also when it is pasted.
        onChangeText={(text) => setTitle(text.replace(/[\r\n]+/g, ' '))}
        error={titleState.error?.message}
        counter={formatCounterNearLimit(title, MAX_TITLE_LENGTH)}
        autoFocus={shouldFocusTitle}
        multiline
        scrollEnabled={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[
          styles.title,
          title.length > MAX_LARGE_TITLE_LENGTH ? typography.heading : typography.title,
        ]}
      />
      <TextField
        ref={notesRef}
        label="Notes"
        isLabelHidden
        placeholder="Add notes"
        value={notes}
        onChangeText={setNotes}
        error={notesState.error?.message}
        counter={formatCounterNearLimit(notes, MAX_NOTES_LENGTH)}
        multiline
        style={styles.notes}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  fields: { paddingTop: spacing.sm, gap: spacing.xs },
  title: {
    minHeight: sizes.button,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    paddingTop: spacing.xs,
    borderWidth: 0,
    borderRadius: 0,
    backgroundColor: colors.background,
  },
  // Longer notes scroll inside the field, so its error stays in view.
  notes: { minHeight: 48, maxHeight: 200 },
}));
