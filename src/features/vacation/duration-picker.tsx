import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeDate } from '@/core/domain/format';
import type { LocalDate } from '@/core/domain/local-date';
import {
  findDuration,
  getDurationEnd,
  VACATION_DURATIONS,
  type VacationDuration,
} from '@/core/domain/vacation-duration';
import { useAppState } from '@/core/store/store-context';
import { PickerSheet } from '@/features/pickers';
import { Chip } from '@/ui/components/chip';
import { spacing } from '@/ui/theme';

export const DEFAULT_DURATION: VacationDuration = 'oneWeek';

const DURATION_LABELS: Record<VacationDuration, string> = {
  today: 'Today only',
  weekend: 'The weekend',
  oneWeek: 'One week',
  twoWeeks: 'Two weeks',
  openEnded: 'Until I’m back',
};

interface DurationPickerProps {
  /** The last day away, or undefined for no planned end. */
  endsOn: LocalDate | undefined;
  onChange: (endsOn: LocalDate | undefined) => void;
}

export function DurationPicker({ endsOn, onChange }: DurationPickerProps): ReactElement {
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const [pressedDuration, setPressedDuration] = useState<VacationDuration>(DEFAULT_DURATION);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedDuration = findDuration(endsOn, today, pressedDuration);
  const pickedDate = selectedDuration ? undefined : endsOn;

  function selectDuration(duration: VacationDuration): void {
    setPressedDuration(duration);
    onChange(getDurationEnd(duration, today));
  }

  return (
    <View role="radiogroup" aria-label="Duration" style={styles.chips}>
      {VACATION_DURATIONS.map((duration) => (
        <View key={duration} style={styles.cell}>
          <Chip
            label={DURATION_LABELS[duration]}
            isSelected={duration === selectedDuration}
            onPress={() => selectDuration(duration)}
          />
        </View>
      ))}
      <View style={styles.cell}>
        <Chip
          icon={CalendarDays}
          label={pickedDate ? formatRelativeDate(pickedDate, today, locale) : 'Pick a date'}
          isSelected={pickedDate !== undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen ? (
        <PickerSheet
          title="Last day away"
          mode="date"
          initialValue={endsOn ?? today}
          minimumDate={today}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  // The minimum fits the longest label, so the columns are equal at the default text size.
  cell: { flexGrow: 1, minWidth: 126 },
});
