import { memo, type ReactElement } from 'react';
import { EffortField, PriorityField } from './level-fields';
import { ListField } from './list-field';
import { ScheduleField } from './schedule-field';

/** Each field subscribes to its own value, so none needs to render when the form's state changes. */
export const DetailFields = memo(function DetailFields({
  isCompleted,
}: {
  isCompleted: boolean;
}): ReactElement {
  return (
    <>
      <ScheduleField isCompleted={isCompleted} />
      <ListField />
      <PriorityField />
      <EffortField />
    </>
  );
});
