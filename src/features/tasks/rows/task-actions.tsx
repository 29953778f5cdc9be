import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { AccessibilityInfo } from 'react-native';
import type { CompletedEntry } from '@/core/domain/completed-entries';
import { formatCount, formatRelativeDate } from '@/core/domain/format';
import type { LocalDate } from '@/core/domain/local-date';
import { getOccurrenceDate, type Task } from '@/core/domain/task';
import { getFollowingOccurrence } from '@/core/domain/task-edits';
import type { TaskList } from '@/core/domain/task-list';
import type { AppStore } from '@/core/store/app-store';
import {
  completeTask,
  deleteTask,
  reopenTask,
  rescheduleTasks,
  restoreTask,
  updateTask,
} from '@/core/store/task-actions';
import { requireAccess } from '@/core/store/update-data';
import { Icon, type IconComponent } from '@/ui/components/icon';
import type { Toast } from '@/ui/components/toast-context';
import { playHaptic } from '@/ui/motion';
import type { RowsStore } from './rows-store';
import { createCompletionToast, createUndoToast } from './undo-toast';

/** The store's task actions together with their haptics, row transitions and undo toasts. */
export interface TaskActions {
  openEditor: (task: Task) => void;
  openMenu: (task: Task) => void;
  closeMenu: () => void;
  completeRow: (task: Task) => void;
  reopenRow: (entry: CompletedEntry) => void;
  deleteRow: (rowKey: string, task: Task) => void;
  moveToDate: (tasks: Task[], date: LocalDate) => void;
  skipOccurrence: (task: Task) => void;
  moveToList: (task: Task, list: TaskList) => void;
}

export function createTaskActions(
  appStore: AppStore,
  rowsStore: RowsStore,
  showToast: (toast: Toast) => void,
): TaskActions {
  function showUndoToast(message: string, icon: IconComponent, onUndo: () => void): void {
    showToast(createUndoToast(message, <Icon icon={icon} color="inversePrimary" />, onUndo));
  }

  function changeDueDates(tasks: Task[], date: LocalDate, messagePrefix: string): void {
    const dueDates = new Map(tasks.map(({ id }) => [id, date]));
    const previousDates = rowsStore.runListAction(() => rescheduleTasks(appStore, dueDates));
    if (!previousDates) return;
    const { moment, locale } = appStore.getState();
    showUndoToast(
      `${messagePrefix} ${formatRelativeDate(date, moment.today, locale)}`,
      CalendarCheck,
      () => rescheduleTasks(appStore, previousDates),
    );
  }

  return {
    openEditor(task) {
      // Not gated: only the editor shows a task's notes, and its Save and Delete are gated.
      router.push(`/task/${encodeURIComponent(task.id)}`);
    },
    openMenu(task) {
      if (!requireAccess(appStore)) return;
      playHaptic('longPress');
      rowsStore.setState({ menuTask: task });
    },
    closeMenu() {
      rowsStore.setState({ menuTask: undefined });
    },
    completeRow(task) {
      const occurrenceDate = getOccurrenceDate(task, rowsStore.getState().today);
      const completionId = rowsStore.runRowAction(task.id, 'toggled', () =>
        completeTask(appStore, { taskId: task.id, occurrenceDate }),
      );
      if (!completionId) return;
      playHaptic('success');
      showToast(createCompletionToast(appStore, task, completionId));
    },
    reopenRow({ task, completion, isLatest }) {
      if (!isLatest) {
        showToast({ message: 'This task repeats, so only its latest check can be undone.' });
        return;
      }
      const isReopened = rowsStore.runRowAction(completion.id, 'toggled', () =>
        reopenTask(appStore, completion.id),
      );
      if (!isReopened) return;
      playHaptic('selection');
      AccessibilityInfo.announceForAccessibility(`${task.title} is open again.`);
    },
    deleteRow(rowKey, task) {
      const isDeleted = rowsStore.runRowAction(rowKey, 'deletedLeaving', () =>
        deleteTask(appStore, task.id),
      );
      if (!isDeleted) return;
      showUndoToast('Task deleted', Trash2, () => restoreTask(appStore, task.id));
    },
    moveToDate(tasks, date) {
      // A row that was just completed or deleted is still displayed, but must not be moved.
      const { transitions } = rowsStore.getState();
      const movedTasks = tasks.filter(({ id }) => !transitions.has(id));
      if (movedTasks.length === 0) return;
      const subject = movedTasks.length > 1 ? ` ${formatCount(movedTasks.length, 'task')}` : '';
      changeDueDates(movedTasks, date, `Moved${subject} to`);
    },
    skipOccurrence(task) {
      const nextDate = getFollowingOccurrence(task, rowsStore.getState().today);
      if (nextDate) changeDueDates([task], nextDate, 'Skipped. Next:');
    },
    moveToList(task, list) {
      if (list.id === task.listId || !updateTask(appStore, task.id, { listId: list.id })) return;
      showUndoToast(`Moved to ${list.name}`, FolderInput, () =>
        updateTask(appStore, task.id, { listId: task.listId }),
      );
    },
  };
}
