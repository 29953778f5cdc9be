import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getChangedFields, taskFormSchema, type TaskFormValues } from '@/core/domain/task-form';
import { Deferred } from '@/ui/components/deferred';
import { ScrollContent } from '@/ui/components/scroll-content';
import { playHaptic } from '@/ui/motion';
import { EditorHeader } from '@/ui/navigation/editor-header';
import { useUnsavedChangesGuard } from '@/ui/navigation/use-unsaved-changes-guard';
import { DeleteTaskButton } from './delete-task-button';
import { DetailFields } from './detail-fields';
import { TitleAndNotesFields } from './title-and-notes-fields';

interface TaskEditorProps {
  heading: string;
  initialValues: TaskFormValues;
  isCompleted?: boolean;
  /** Returns false if the save was refused, which keeps the editor open. */
  onSave: (values: TaskFormValues) => boolean;
  /** Returns false if the deletion was refused. Omit it for a new task. */
  onDelete?: () => boolean;
}

export function TaskEditor(props: TaskEditorProps): ReactElement {
  const { heading, initialValues, isCompleted = false, onSave, onDelete } = props;
  const form = useForm<TaskFormValues>({
    resolver: zodResolver(taskFormSchema),
    defaultValues: initialValues,
    mode: 'onChange',
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (values) => Object.keys(getChangedFields(initialValues, values)).length > 0,
  });
  const { discardSheet, commitAndClose } = useUnsavedChangesGuard(hasChanges);

  function submitForm(): void {
    // The form focuses the first invalid field, which scrolls to it only if it had lost the focus.
    Keyboard.dismiss();
    void form.handleSubmit(
      (values) => commitAndClose(() => onSave(values)),
      () => playHaptic('error'),
    )();
  }

  return (
    <FormProvider {...form}>
      <EditorHeader title={heading} onSave={submitForm} />
      {/* The modal slides up, so the fields are off screen in its first frame. */}
      <Deferred>
        <ScrollContent>
          <TitleAndNotesFields shouldFocusTitle={initialValues.title === ''} />
          <DetailFields isCompleted={isCompleted} />
          {onDelete ? (
            <DeleteTaskButton
              isRepeating={initialValues.schedule.repeatKind !== 'none'}
              onConfirm={() => commitAndClose(onDelete)}
            />
          ) : null}
        </ScrollContent>
      </Deferred>
      {discardSheet}
    </FormProvider>
  );
}
