import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '@/ui/components/text-field';
import { typography } from '@/ui/theme';
import { StepQuestion } from './step-question';

interface NameStepProps {
  name: string;
  error?: string;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function NameStep({ name, error, onChange, onSubmit }: NameStepProps): ReactElement {
  // The description is hidden while typing, to leave room for the pet above the keyboard.
  const [isFocused, setIsFocused] = useState(false);
  return (
    <StepQuestion
      title="What’s my name?"
      description={
        isFocused ? undefined : 'I’ll keep you company and cheer for everything you get done.'
      }
    >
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
        style={styles.input}
      />
    </StepQuestion>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: typography.heading.fontFamily,
    fontSize: 22,
    textAlign: 'center',
  },
});
