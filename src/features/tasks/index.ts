export { ActionRow } from './rows/action-row';
export { buildRowItems, type TaskItem } from './rows/task-items';
export { RowFrame } from './rows/row-frame';
export { TaskItemList, TaskItemView } from './rows/task-item-list';
export { useRowsState, useRowsStore, useTaskActions } from './rows/rows-context';
export { RowsProvider } from './rows/rows-provider';
export { createCompletionToast } from './rows/undo-toast';
export { EFFORT_ICONS, EFFORT_LABELS, PRIORITY_LABELS } from './task-labels';
export { TasksScreen } from './tasks-screen';
