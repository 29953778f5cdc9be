import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '@/core/domain/format';
import { getSuggestedTime, selectCandidateHours } from '@/core/domain/insights/suggested-time';
import type { TaskFormValues } from '@/core/domain/task-form';
import { setDueTime } from '@/core/domain/task-schedule';
import { useAppState } from '@/core/store/store-context';
import { Chip } from '@/ui/components/chip';
import { spacing } from '@/ui/theme';
import type { ScheduleProps } from './schedule-props';

/** Renders nothing when there is no suggestion, or when the task is already due at that time. */
export function SuggestedTimeChip({ schedule, onChange }: ScheduleProps): ReactElement | null {
  const effort = useWatch<TaskFormValues, 'effort'>({ name: 'effort' });
  const completions = useAppState((state) => state.data.completions);
  const moment = useAppState((state) => state.moment);
  const locale = useAppState((state) => state.locale);
  const candidates = useMemo(
    () => selectCandidateHours(completions, moment.today),
    [completions, moment.today],
  );
  const time = getSuggestedTime(candidates, { effort, dueDate: schedule.dueDate }, moment);
  if (time === undefined || time === schedule.dueTime) return null;
  return (
    <View style={styles.container}>
      <Chip
        icon={Sparkles}
        label={`Suggested time: ${formatTime(time, locale)}`}
        onPress={() => onChange(setDueTime(schedule, time, moment))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    alignItems: 'flex-end',
  },
});
