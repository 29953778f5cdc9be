import type { FlashListRef } from '@shopify/flash-list';
import { router, type Href } from 'expo-router';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import { findRecord } from '@/core/domain/records';
import { updateSettings } from '@/core/store/settings-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';
import { QuickAdd } from '@/features/quick-add';
import { FloatingAddButton } from '@/ui/components/floating-add-button';
import { IconButton } from '@/ui/components/icon-button';
import { PageHeader } from '@/ui/components/page-header';
import { Screen } from '@/ui/components/screen';
import { useShowToast } from '@/ui/components/toast-context';
import { spacing } from '@/ui/theme';
import { ALL_TASKS, ListPicker, type TaskFilter } from './list-picker';
import { RowFrame } from './rows/row-frame';
import { useRowsState } from './rows/rows-context';
import { RowsProvider } from './rows/rows-provider';
import { TaskItemList } from './rows/task-item-list';
import type { TaskItem } from './rows/task-items';
import { SearchField } from './search-field';
import { SortButton } from './sort-button';
import type { SortOrder } from './task-sections';
import { TasksEmptyState } from './tasks-empty-state';
import { useTaskItems } from './use-task-items';

/** The selected filter, or All once the selected list has been deleted. */
function useTaskFilter(): [TaskFilter, (filter: TaskFilter) => void] {
  const lists = useRowsState((state) => state.lists);
  const [filter, setFilter] = useState(ALL_TASKS);
  const isListDeleted = filter.kind === 'list' && !findRecord(lists, filter.listId);
  return [isListDeleted ? ALL_TASKS : filter, setFilter];
}

function TasksContent(): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const listRef = useRef<FlashListRef<TaskItem>>(null);
  const [filter, setFilter] = useTaskFilter();
  const order = useAppState((state) => state.data.settings.taskSortOrder ?? 'dueDate');
  const [query, setQuery] = useState('');
  const { items, matchCount, loadNextPage } = useTaskItems(filter, order, query);

  const isSearching = query !== '';
  const isCompleted = filter.kind === 'completed';
  const listId = filter.kind === 'list' ? filter.listId : undefined;
  const statusLabel = isCompleted ? 'completed' : 'open';
  const countLabel = isSearching ? 'found' : statusLabel;

  function openEditor(href: Href): void {
    if (requireAccess(store)) router.push(href);
  }

  const setOrder = useCallback(
    (taskSortOrder: SortOrder) => updateSettings(store, { taskSortOrder }),
    [store],
  );

  // An undated task joins the last section, which is usually off screen.
  const confirmUndatedTask = useCallback(
    (taskId: string) => {
      const task = findRecord(store.getState().data.tasks, taskId);
      if (!task?.dueDate) showToast({ message: 'Task added · Anytime' });
    },
    [store, showToast],
  );

  const header = (
    <>
      <View style={styles.header}>
        <PageHeader eyebrow={formatCount(matchCount, countLabel, countLabel)} title="Tasks">
          {isCompleted ? null : <SortButton order={order} onChange={setOrder} />}
          <IconButton icon={FolderCog} label="Manage lists" onPress={() => openEditor('/lists')} />
        </PageHeader>
        <SearchField onSearch={setQuery} />
      </View>
      <ListPicker filter={filter} onChange={setFilter} />
      {/* Hidden and not unmounted, which keeps a half-typed task. */}
      <View style={(isCompleted || isSearching) && styles.hidden}>
        <RowFrame isFirst isLast>
          <QuickAdd listId={listId} onAdded={confirmUndatedTask} />
        </RowFrame>
      </View>
    </>
  );

  return (
    <Screen>
      <TaskItemList
        listRef={listRef}
        items={items}
        header={header}
        emptyState={
          <TasksEmptyState filter={filter} isSearching={isSearching} onChangeFilter={setFilter} />
        }
        onEndReached={loadNextPage}
      />
      <FloatingAddButton
        label="New task"
        onPress={() => openEditor({ pathname: '/task/new', params: listId ? { listId } : {} })}
      />
    </Screen>
  );
}

export function TasksScreen(): ReactElement {
  return (
    <RowsProvider>
      <TasksContent />
    </RowsProvider>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, gap: spacing.sm },
  hidden: { display: 'none' },
});
