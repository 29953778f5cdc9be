import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { JOURNAL_MOODS, type EntryFormValues } from '@/core/domain/journal-form';
import { AppText } from '@/ui/components/app-text';
import { FormSection } from '@/ui/components/form-section';
import { playHaptic, PressableScale } from '@/ui/motion';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/ui/theme';
import { MoodEmoji } from '../mood-emoji';

/** The mood is optional: pressing the selected one clears it. */
export function MoodField(): ReactElement {
  const styles = useStyles();
  const {
    field: { value: selectedEmoji, onChange: setEmoji },
  } = useController<EntryFormValues, 'emoji'>({ name: 'emoji' });
  return (
    <FormSection title="Mood">
      <View role="radiogroup" aria-label="Mood" style={styles.options}>
        {JOURNAL_MOODS.map(({ emoji, label }) => {
          const isSelected = emoji === selectedEmoji;
          return (
            <PressableScale
              key={emoji}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={isSelected ? 'Clears the mood' : undefined}
              onPress={() => {
                playHaptic('selection');
                setEmoji(isSelected ? null : emoji);
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              <MoodEmoji emoji={emoji} size={24} />
              <AppText
                variant="micro"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </FormSection>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    minHeight: sizes.row,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
