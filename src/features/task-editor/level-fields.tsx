import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { EFFORTS, PRIORITIES } from '@/core/domain/task';
import type { TaskFormValues } from '@/core/domain/task-form';
import { useAppState } from '@/core/store/store-context';
import { EFFORT_ICONS, EFFORT_LABELS, PRIORITY_LABELS } from '@/features/tasks';
import { FormSection } from '@/ui/components/form-section';
import { SegmentedControl } from '@/ui/components/segmented-control';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));
const EFFORT_OPTIONS = EFFORTS.map((value) => ({
  value,
  label: EFFORT_LABELS[value],
  icon: EFFORT_ICONS[value],
}));

export function PriorityField(): ReactElement {
  const { field } = useController<TaskFormValues, 'priority'>({ name: 'priority' });
  return (
    <FormSection title="Priority">
      <SegmentedControl
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </FormSection>
  );
}

export function EffortField(): ReactElement {
  const { field } = useController<TaskFormValues, 'effort'>({ name: 'effort' });
  const petName = useAppState((state) => state.data.pet.name);
  return (
    <FormSection title="Effort" footer={`Every size cheers ${petName} up, even tiny.`}>
      <SegmentedControl
        label="Effort"
        options={EFFORT_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </FormSection>
  );
}
