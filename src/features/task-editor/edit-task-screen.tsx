import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { findRecord } from '@/core/domain/records';
import {
  addCurrentOccurrence,
  createTaskForm,
  getChangedFields,
  type TaskFormValues,
} from '@/core/domain/task-form';
import { useAppStore } from '@/core/store/store-context';
import { deleteTask, restoreTask, updateTask } from '@/core/store/task-actions';
import { NotFoundState } from '@/features/not-found';
import { Icon } from '@/ui/components/icon';
import { useShowToast } from '@/ui/components/toast-context';
import { ModalScreen } from '@/ui/navigation/modal-screen';
import { TaskEditor } from './task-editor';

function SavedTaskEditor({ taskId }: { taskId: string }): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  // Read once: a later change to the task, including its deletion, must not reset the form.
  const [{ task, today }] = useState(() => {
    const { data, moment } = store.getState();
    return { task: findRecord(data.tasks, taskId), today: moment.today };
  });

  if (!task || task.status === 'deleted') {
    return (
      <NotFoundState
        title="That task is gone"
        message="It may have been deleted. Everything else is right where you left it."
      />
    );
  }

  const initialValues = createTaskForm(task, today);

  const saveChanges = (values: TaskFormValues): boolean => {
    const changes = getChangedFields(initialValues, values);
    if (Object.keys(changes).length === 0) return true;
    const currentTask = findRecord(store.getState().data.tasks, taskId) ?? task;
    return updateTask(store, taskId, addCurrentOccurrence(changes, currentTask, today));
  };

  const deleteWithUndo = (): boolean => {
    if (!deleteTask(store, taskId)) return false;
    showToast({
      message: 'Task deleted',
      leading: <Icon icon={Trash} color="inversePrimary" />,
      action: { label: 'Undo', onPress: () => restoreTask(store, taskId) },
    });
    return true;
  };

  return (
    <TaskEditor
      heading="Edit task"
      initialValues={initialValues}
      isCompleted={task.status === 'completed'}
      onSave={saveChanges}
      onDelete={deleteWithUndo}
    />
  );
}

export function EditTaskScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ModalScreen>
      <SavedTaskEditor key={id} taskId={id} />
    </ModalScreen>
  );
}
