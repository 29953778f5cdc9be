import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RestoreFromExportLink } from '@/features/backup';
import { Icon } from '@/ui/components/icon';
import { TextField } from '@/ui/components/text-field';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from '@/ui/theme';
import { StepQuestion } from './step-question';

interface NameStepProps {
  name: string;
  error?: string;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function NameStep({ name, error, onChange, onSubmit }: NameStepProps): ReactElement {
  // The description and the link are hidden while typing, to leave room for the pet above the keyboard.
  const [isFocused, setIsFocused] = useState(false);
  return (
    <StepQuestion
      title="What’s my name?"
      description={
        isFocused
          ? undefined
          : 'Welcome to Pet Do List! I’ll cheer for every little thing you get done.'
      }
    >
      <View>
        <TextField
          label="Pet name"
          isLabelHidden
          placeholder="Pet name"
          value={name}
          error={error}
          onChangeText={onChange}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="words"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="next"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.input}
        />
        <View style={styles.icon}>
          <Icon icon={Pencil} color="textSecondary" />
        </View>
      </View>
      {isFocused ? null : (
        <View style={styles.link}>
          <RestoreFromExportLink />
        </View>
      )}
    </StepQuestion>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.row,
    paddingHorizontal: sizes.touchTarget,
    fontFamily: typography.heading.fontFamily,
    fontSize: 22,
    textAlign: 'center',
  },
  link: { alignSelf: 'center', marginVertical: -spacing.xs },
  icon: {
    position: 'absolute',
    right: spacing.md,
    height: sizes.row,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
