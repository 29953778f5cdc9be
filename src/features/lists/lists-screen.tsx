import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { canAddList, MAX_LIST_COUNT } from '@/core/domain/list-edits';
import { sortLists, type TaskList } from '@/core/domain/task-list';
import { moveList } from '@/core/store/list-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';
import { Pet } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { Screen } from '@/ui/components/screen';
import { ScreenFooter } from '@/ui/components/screen-footer';
import { StackHeader } from '@/ui/navigation/stack-header';
import { spacing } from '@/ui/theme';
import { ListSheet } from './list-sheet';
import { SortableLists } from './sortable-lists';

export function ListsScreen(): ReactElement {
  const store = useAppStore();
  const unsortedLists = useAppState((state) => state.data.lists);
  const lists = useMemo(() => sortLists(unsortedLists), [unsortedLists]);
  // The sheet creates a list when it has none to edit.
  const [sheet, setSheet] = useState<{ list?: TaskList }>();
  const [addedListId, setAddedListId] = useState<string>();

  function openSheet(list?: TaskList): void {
    if (requireAccess(store)) setSheet({ list });
  }

  return (
    <Screen>
      <StackHeader title="Lists" />
      <SortableLists
        lists={lists}
        addedListId={addedListId}
        onOpen={openSheet}
        onMove={(listId, targetIndex) => moveList(store, listId, targetIndex)}
      >
        {lists.length === 1 ? (
          <EmptyState
            illustration={<Pet mood="happy" size={160} />}
            title="A place for everything"
            message="Make a list for home, work or anything else, and give it a color."
          />
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            Tap a list to edit it. Drag its handle to reorder.
          </AppText>
        )}
      </SortableLists>
      <ScreenFooter>
        {canAddList(lists) ? null : (
          <AppText variant="caption" color="textSecondary" isCentered style={styles.limit}>
            You can have up to {MAX_LIST_COUNT} lists. Delete one to add another.
          </AppText>
        )}
        <Button
          icon={Plus}
          label="New list"
          isDisabled={!canAddList(lists)}
          onPress={() => openSheet()}
        />
      </ScreenFooter>
      {sheet ? (
        <ListSheet list={sheet.list} onAdded={setAddedListId} onClose={() => setSheet(undefined)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xxs },
  limit: { paddingBottom: spacing.xs },
});
