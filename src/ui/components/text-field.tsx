import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyles,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../theme';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { IsInSheetContext } from './sheet';

interface TextFieldProps extends TextInputProps {
  /** Lets a form focus the field. */
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
  label: string;
  /** Hides the visible label. `label` is still the accessible name. */
  isLabelHidden?: boolean;
  error?: string;
  /** Shown under the field at the trailing edge, such as "12 / 2,000". */
  counter?: string;
}

/** It has no `maxLength` by design: text past a limit is kept, and `error` explains the limit. */
export function TextField({
  label,
  isLabelHidden,
  error,
  counter,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // A sheet avoids the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View style={styles.field}>
      {isLabelHidden ? null : (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          style,
          Boolean(error) && styles.invalid,
        ]}
      />
      {error || counter ? (
        <View style={styles.footer}>
          <FieldError message={error} />
          <AppText
            variant="caption"
            color={error ? 'destructive' : 'textSecondary'}
            style={styles.counter}
          >
            {counter}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    // A line height misaligns the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
    color: colors.textPrimary,
  },
  multiline: { lineHeight: typography.body.lineHeight, minHeight: 96, paddingTop: spacing.sm },
  invalid: { borderColor: colors.destructive },
  footer: { flexDirection: 'row', gap: spacing.xs },
  counter: { marginLeft: 'auto', flexShrink: 0 },
}));
