import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MAX_REPEAT_INTERVAL_DAYS } from '@/core/domain/recurrence';
import {
  MAX_DAY_OF_MONTH,
  REPEAT_KINDS,
  setRepeat,
  setRepeatKind,
  type RepeatKind,
} from '@/core/domain/task-schedule';
import { useAppState } from '@/core/store/store-context';
import { ListRow } from '@/ui/components/list-row';
import { FadeIn } from '@/ui/motion';
import { spacing } from '@/ui/theme';
import { NumberField } from './number-field';
import { OptionSheet } from './option-sheet';
import { RepeatSummary } from './repeat-summary';
import type { ScheduleProps } from './schedule-props';
import { WeekdayToggles } from './weekday-toggles';

const REPEAT_LABELS: Record<RepeatKind, string> = {
  none: 'Never',
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  monthly: 'Monthly',
  everyN: 'Every few days',
};
const REPEAT_OPTIONS = REPEAT_KINDS.map((value) => ({ value, title: REPEAT_LABELS[value] }));

interface RepeatControlsProps extends ScheduleProps {
  /** The ref and the error of the number field, of which one at most is shown. */
  inputRef: RefCallBack;
  error: string | undefined;
}

function RuleFields(props: RepeatControlsProps): ReactElement | null {
  const { schedule, onChange, ...fieldProps } = props;
  const today = useAppState((state) => state.moment.today);
  switch (schedule.repeatKind) {
    case 'weekly':
      return (
        <WeekdayToggles
          weekdays={schedule.weekdays}
          onChange={(weekdays) => onChange(setRepeat(schedule, { weekdays }, today))}
        />
      );
    case 'monthly':
      return (
        <NumberField
          {...fieldProps}
          label="Day of the month"
          max={MAX_DAY_OF_MONTH}
          text={schedule.dayOfMonthText}
          onChange={(dayOfMonthText) => onChange(setRepeat(schedule, { dayOfMonthText }, today))}
        />
      );
    case 'everyN':
      return (
        <NumberField
          {...fieldProps}
          label="Number of days"
          max={MAX_REPEAT_INTERVAL_DAYS}
          text={schedule.intervalText}
          onChange={(intervalText) => onChange(setRepeat(schedule, { intervalText }, today))}
        />
      );
    default:
      return null;
  }
}

export function RepeatControls(props: RepeatControlsProps): ReactElement {
  const { schedule, onChange } = props;
  const today = useAppState((state) => state.moment.today);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={Repeat}
        title="Repeat"
        value={REPEAT_LABELS[schedule.repeatKind]}
        onPress={() => setIsChoosing(true)}
      />
      {schedule.repeatKind === 'none' ? null : (
        <FadeIn key={schedule.repeatKind} style={styles.details}>
          <RuleFields {...props} />
          <RepeatSummary schedule={schedule} />
        </FadeIn>
      )}
      {isChoosing ? (
        <OptionSheet
          title="Repeat"
          options={REPEAT_OPTIONS}
          value={schedule.repeatKind}
          onSelect={(kind) => onChange(setRepeatKind(schedule, kind, today))}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.sm },
});
