import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LIST_COUNT, type ListRemoval } from '@/core/domain/list-edits';
import { findRecord } from '@/core/domain/records';
import { INBOX_ID, type TaskList } from '@/core/domain/task-list';
import { deleteList, restoreList } from '@/core/store/list-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Icon } from '@/ui/components/icon';
import { useShowToast } from '@/ui/components/toast-context';
import { spacing } from '@/ui/theme';

interface DeleteListButtonProps {
  list: TaskList;
  onDeleted: () => void;
}

/** For Inbox it shows only the reason why there is no button. */
export function DeleteListButton({ list, onDeleted }: DeleteListButtonProps): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const inboxName = useAppState((state) => findRecord(state.data.lists, INBOX_ID)?.name);

  function undoDeletion(removal: ListRemoval): void {
    if (!requireAccess(store) || restoreList(store, removal)) return;
    showToast({
      message: `You already have ${MAX_LIST_COUNT} lists, so its tasks stay in ${inboxName}.`,
    });
  }

  function deleteWithUndo(): void {
    const removal = deleteList(store, list.id);
    if (!removal) return;
    onDeleted();
    showToast({
      message: 'List deleted',
      leading: <Icon icon={Trash} color="inversePrimary" />,
      action: { label: 'Undo', onPress: () => undoDeletion(removal) },
    });
  }

  return (
    <View style={styles.container}>
      {list.isInbox ? null : (
        <Button variant="destructive" icon={Trash} label="Delete list" onPress={deleteWithUndo} />
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {list.isInbox
          ? 'New tasks start here, so this list can’t be deleted.'
          : `Deleting it moves its tasks to ${inboxName}.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
