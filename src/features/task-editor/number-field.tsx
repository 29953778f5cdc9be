import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { FieldError } from '@/ui/components/field-error';
import { IconButton } from '@/ui/components/icon-button';
import { TextField } from '@/ui/components/text-field';
import { playHaptic } from '@/ui/motion';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from '@/ui/theme';

interface NumberFieldProps {
  label: string;
  text: string;
  /** The buttons step from 1 to `max`. Typed text is not limited. */
  max: number;
  error: string | undefined;
  inputRef: RefCallBack;
  onChange: (text: string) => void;
}

export function NumberField(props: NumberFieldProps): ReactElement {
  const { label, text, max, error, inputRef, onChange } = props;

  function stepValue(step: number): void {
    playHaptic('selection');
    const value = (Number.parseInt(text, 10) || 0) + step;
    onChange(String(Math.min(Math.max(value, 1), max)));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText aria-hidden color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <IconButton icon={Minus} label="Decrease" onPress={() => stepValue(-1)} />
        <TextField
          ref={inputRef}
          label={label}
          isLabelHidden
          value={text}
          onChangeText={onChange}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.input}
        />
        <IconButton icon={Plus} label="Increase" onPress={() => stepValue(1)} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  input: {
    width: 60,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: typography.button.fontFamily,
  },
});
