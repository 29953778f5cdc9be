import { memo, type ReactElement } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';
import type { TaskFormValues } from '@/core/domain/task-form';
import { hasReminder } from '@/core/domain/task-schedule';
import { NotificationPermissionNotice } from '@/features/notifications';
import { FormSection } from '@/ui/components/form-section';
import { RowGroup } from '@/ui/components/row-group';
import { DueDateChips, DueDateRow } from './due-date-controls';
import { DueTimeControls } from './due-time-controls';
import { ReminderControls } from './reminder-controls';
import { RepeatControls } from './repeat-controls';
import type { ScheduleProps } from './schedule-props';

interface ScheduleControlsProps extends ScheduleProps {
  /** A completed task neither repeats nor rings, so this hides those controls. */
  isCompleted: boolean;
  inputRef: RefCallBack;
  error: string | undefined;
}

/** Memoized because the form renders each field that reads its error on every submission. */
const ScheduleControls = memo(function ScheduleControls(props: ScheduleControlsProps) {
  const { schedule, onChange, isCompleted, inputRef, error } = props;
  const scheduleProps = { schedule, onChange };
  return (
    <FormSection title="When">
      <DueDateChips {...scheduleProps} />
      <RowGroup>
        <DueDateRow {...scheduleProps} />
        <DueTimeControls {...scheduleProps} canSuggest={!isCompleted} />
        {isCompleted ? null : (
          <RepeatControls {...scheduleProps} inputRef={inputRef} error={error} />
        )}
        {isCompleted ? null : <ReminderControls {...scheduleProps} />}
      </RowGroup>
      {hasReminder(schedule) && !isCompleted ? <NotificationPermissionNotice /> : null}
    </FormSection>
  );
});

export function ScheduleField({ isCompleted }: { isCompleted: boolean }): ReactElement {
  const {
    field: { ref: inputRef, value: schedule, onChange },
    fieldState,
  } = useController<TaskFormValues, 'schedule'>({ name: 'schedule' });
  return (
    <ScheduleControls
      schedule={schedule}
      onChange={onChange}
      isCompleted={isCompleted}
      inputRef={inputRef}
      error={fieldState.error?.message}
    />
  );
}
