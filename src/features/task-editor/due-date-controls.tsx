import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDatePresets } from '@/core/domain/date-presets';
import { formatRelativeDate } from '@/core/domain/format';
import { EMPTY_SCHEDULE, setDueDate } from '@/core/domain/task-schedule';
import { useAppState } from '@/core/store/store-context';
import { PickerSheet } from '@/features/pickers';
import { Chip } from '@/ui/components/chip';
import { spacing } from '@/ui/theme';
import { ClearableRow } from './clearable-row';
import type { ScheduleProps } from './schedule-props';

function DueDateSheet(props: ScheduleProps & { onClose: () => void }): ReactElement {
  const today = useAppState((state) => state.moment.today);
  return (
    <PickerSheet
      mode="date"
      title="Due date"
      initialValue={props.schedule.dueDate ?? today}
      onPick={(date) => props.onChange(setDueDate(props.schedule, date))}
      onClose={props.onClose}
    />
  );
}

export function DueDateChips({ schedule, onChange }: ScheduleProps): ReactElement {
  const today = useAppState((state) => state.moment.today);
  const [isPicking, setIsPicking] = useState(false);
  const presets = getDatePresets(today);
  // On Friday, two presets have the same date.
  const selectedPreset = presets.find(({ date }) => date === schedule.dueDate);
  return (
    <View role="radiogroup" aria-label="Date" style={styles.chips}>
      {presets.map((preset) => (
        <View key={preset.label} style={styles.chip}>
          <Chip
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(setDueDate(schedule, preset.date))}
          />
        </View>
      ))}
      <View style={styles.chip}>
        <Chip
          label="Pick"
          accessibilityLabel="Pick a date"
          isSelected={schedule.dueDate !== undefined && !selectedPreset}
          onPress={() => setIsPicking(true)}
        />
      </View>
      {isPicking ? (
        <DueDateSheet schedule={schedule} onChange={onChange} onClose={() => setIsPicking(false)} />
      ) : null}
    </View>
  );
}

/** Clearing the date also clears the time, the repeat and the reminder, which all need one. */
export function DueDateRow({ schedule, onChange }: ScheduleProps): ReactElement {
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const [isPicking, setIsPicking] = useState(false);
  const { dueDate } = schedule;
  return (
    <>
      <ClearableRow
        icon={Calendar}
        title="Date"
        value={dueDate && formatRelativeDate(dueDate, today, locale)}
        clearLabel="Clear date"
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(EMPTY_SCHEDULE)}
      />
      {isPicking ? (
        <DueDateSheet schedule={schedule} onChange={onChange} onClose={() => setIsPicking(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxs },
  chip: { flexGrow: 1 },
});
