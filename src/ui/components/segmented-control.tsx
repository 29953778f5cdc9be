import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { playHaptic } from '../motion';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '../theme';
import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';

interface SegmentedControlProps<T extends string> {
  label: string;
  options: readonly { value: T; label: string; icon?: IconComponent }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={({ pressed }) => [styles.segment, (isSelected || pressed) && styles.selected]}
          >
            {option.icon ? <Icon icon={option.icon} size={18} color={color} /> : null}
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.inputBackground,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.card },
}));
