import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { findRecord } from '@/core/domain/records';
import { createEmptyTaskForm, toTaskFields } from '@/core/domain/task-form';
import { INBOX_ID } from '@/core/domain/task-list';
import { useAppStore } from '@/core/store/store-context';
import { addTask } from '@/core/store/task-actions';
import { AccessGate } from '@/features/membership';
import { ModalScreen } from '@/ui/navigation/modal-screen';
import { TaskEditor } from './task-editor';

export function NewTaskScreen(): ReactElement {
  const store = useAppStore();
  const { listId = INBOX_ID } = useLocalSearchParams<{ listId?: string }>();
  const [initialValues] = useState(() =>
    createEmptyTaskForm(findRecord(store.getState().data.lists, listId)?.id ?? INBOX_ID),
  );
  return (
    <AccessGate>
      <ModalScreen>
        <TaskEditor
          heading="New task"
          initialValues={initialValues}
          onSave={(values) => addTask(store, toTaskFields(values)) !== undefined}
        />
      </ModalScreen>
    </AccessGate>
  );
}
