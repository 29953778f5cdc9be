import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TaskFormValues } from '@/core/domain/task-form';
import { hasReminder } from '@/core/domain/task-schedule';
import { NotificationPermissionNotice } from '@/features/notifications';
import { FormSection } from '@/ui/components/form-section';
import { RowGroup } from '@/ui/components/row-group';
import { DueDateChips, DueDateRow } from './due-date-controls';
import { DueTimeControls } from './due-time-controls';
import { ReminderControls } from './reminder-controls';
import { RepeatControls } from './repeat-controls';

/** A completed task neither repeats nor rings, so `isCompleted` hides those controls. */
export function ScheduleField({ isCompleted }: { isCompleted: boolean }): ReactElement {
  const {
    field: { ref: inputRef, value: schedule, onChange },
    fieldState,
  } = useController<TaskFormValues, 'schedule'>({ name: 'schedule' });
  const scheduleProps = { schedule, onChange };
  return (
    <FormSection title="When">
      <DueDateChips {...scheduleProps} />
      <RowGroup>
        <DueDateRow {...scheduleProps} />
        <DueTimeControls {...scheduleProps} canSuggest={!isCompleted} />
        {isCompleted ? null : (
          <RepeatControls
            {...scheduleProps}
            inputRef={inputRef}
            error={fieldState.error?.message}
          />
        )}
        {isCompleted ? null : <ReminderControls {...scheduleProps} />}
      </RowGroup>
      {hasReminder(schedule) && !isCompleted ? <NotificationPermissionNotice /> : null}
    </FormSection>
  );
}
