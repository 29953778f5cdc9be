import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatWeekday, ORDERED_WEEKDAYS } from '@/core/domain/repeat-description';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { playHaptic, PressableScale } from '@/ui/motion';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from '@/ui/theme';

interface WeekdayTogglesProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayToggles({ weekdays, onChange }: WeekdayTogglesProps): ReactElement {
  const styles = useStyles();
  const locale = useAppState((state) => state.locale);
  return (
    <View role="group" aria-label="Days of the week" style={styles.row}>
      {ORDERED_WEEKDAYS.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <PressableScale
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekday', locale)}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onChange(
                isSelected ? weekdays.filter((day) => day !== weekday) : [...weekdays, weekday],
              );
            }}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {formatWeekday(weekday, 'shortWeekday', locale)}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const TARGET_PADDING = 3;

const useStyles = createStyles(({ colors }) => ({
  // The targets' padding extends into the margin, so each is 44 points wide on a small phone.
  row: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  target: { flex: 1, paddingHorizontal: TARGET_PADDING },
  day: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.inputBackground,
  },
  selected: { backgroundColor: colors.primary },
}));
