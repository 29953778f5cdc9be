import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { memo, useRef, useState, type ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import { Chip } from '@/ui/components/chip';
import { FieldError } from '@/ui/components/field-error';
import { Icon } from '@/ui/components/icon';
import { PressableScale } from '@/ui/motion';
import {
  createStyles,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/ui/theme';
import { useQuickAdd, type QuickAddOptions } from './use-quick-add';

const LEADING_WIDTH = 56;

/** A borderless row for the inside of a card. Return adds the task and keeps the keyboard open. */
export const QuickAdd = memo(function QuickAdd(props: QuickAddOptions): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { text, error, scheduleLabel, isRepeating, changeText, removeSchedule, submitTask } =
    useQuickAdd(props);
  const hasText = text.trim() !== '';

  return (
    <View>
      <View style={styles.row}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.leading}
        >
          <Icon icon={Plus} size={24} />
        </Pressable>
        <TextInput
          ref={inputRef}
          aria-label="Add a task"
          placeholder={isFocused ? 'Try “Call Mom tomorrow 5pm”' : 'Add a task'}
          placeholderTextColor={isFocused ? colors.textSecondary : colors.primary}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          returnKeyType="done"
          blurOnSubmit={!hasText}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitTask}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {hasText ? (
          <PressableScale aria-label="Add" onPress={submitTask} style={styles.submitTarget}>
            <View style={styles.submit}>
              <Icon icon={ArrowUp} size={18} color="onPrimary" strokeWidth={2.5} />
            </View>
          </PressableScale>
        ) : null}
      </View>
      {scheduleLabel || error ? (
        <View style={styles.details}>
          {scheduleLabel ? (
            <Chip
              label={scheduleLabel}
              accessibilityLabel={`Remove ${scheduleLabel}`}
              icon={isRepeating ? Repeat : Calendar}
              trailingIcon={X}
              onPress={removeSchedule}
            />
          ) : null}
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.row, paddingRight: spacing.xs, flexDirection: 'row' },
  leading: { width: LEADING_WIDTH, alignItems: 'center', justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    marginRight: spacing.xs,
    paddingVertical: spacing.xs,
    fontFamily: typography.bodyMedium.fontFamily,
    fontSize: typography.bodyMedium.fontSize,
    color: colors.textPrimary,
  },
  submitTarget: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  submit: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  details: {
    marginTop: -spacing.xs,
    paddingLeft: LEADING_WIDTH,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
    alignItems: 'flex-start',
    gap: spacing.xxs,
  },
}));
