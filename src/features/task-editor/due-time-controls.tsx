import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { formatTime } from '@/core/domain/format';
import { getHour, toLocalTime } from '@/core/domain/local-date';
import { setDueTime } from '@/core/domain/task-schedule';
import { useAppState } from '@/core/store/store-context';
import { PickerSheet } from '@/features/pickers';
import { ClearableRow } from './clearable-row';
import type { ScheduleProps } from './schedule-props';
import { SuggestedTimeChip } from './suggested-time-chip';

const LAST_HOUR = 23;

interface DueTimeControlsProps extends ScheduleProps {
  canSuggest: boolean;
}

export function DueTimeControls({
  schedule,
  onChange,
  canSuggest,
}: DueTimeControlsProps): ReactElement {
  const moment = useAppState((state) => state.moment);
  const locale = useAppState((state) => state.locale);
  const [isPicking, setIsPicking] = useState(false);
  const nextFullHour = toLocalTime(Math.min(getHour(moment.time) + 1, LAST_HOUR), 0);
  return (
    <>
      <ClearableRow
        icon={Clock}
        title="Time"
        value={schedule.dueTime && formatTime(schedule.dueTime, locale)}
        clearLabel="Clear time"
        onPress={() => setIsPicking(true)}
        onClear={() => onChange({ ...schedule, dueTime: undefined })}
      />
      {canSuggest ? <SuggestedTimeChip schedule={schedule} onChange={onChange} /> : null}
      {isPicking ? (
        <PickerSheet
          mode="time"
          title="Due time"
          initialValue={schedule.dueTime ?? nextFullHour}
          onPick={(time) => onChange(setDueTime(schedule, time, moment))}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </>
  );
}
