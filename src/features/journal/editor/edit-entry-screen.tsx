import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { findRecord } from '@/core/domain/records';
import { deleteEntry, restoreEntry, updateEntry } from '@/core/store/journal-actions';
import { useAppStore } from '@/core/store/store-context';
import { NotFoundState } from '@/features/not-found';
import { Icon } from '@/ui/components/icon';
import { useShowToast } from '@/ui/components/toast-context';
import { ModalScreen } from '@/ui/navigation/modal-screen';
import { EntryEditor } from './entry-editor';

function SavedEntryEditor({ entryId }: { entryId: string }): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  // Read once: deleting the entry must not replace the editor while the modal closes.
  const [entry] = useState(() => findRecord(store.getState().data.journalEntries, entryId));

  if (!entry) {
    return (
      <NotFoundState
        title="That entry is gone"
        message="It may have been deleted. Your other moments are all in your journal."
      />
    );
  }

  const deleteWithUndo = (): boolean => {
    if (!deleteEntry(store, entryId)) return false;
    showToast({
      message: 'Entry deleted',
      leading: <Icon icon={Trash} color="inversePrimary" />,
      action: { label: 'Undo', onPress: () => restoreEntry(store, entry) },
    });
    return true;
  };

  return (
    <EntryEditor
      heading="Your entry"
      initialFields={entry}
      onSave={(fields) => updateEntry(store, entryId, fields)}
      onDelete={deleteWithUndo}
    />
  );
}

export function EditEntryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ModalScreen>
      <SavedEntryEditor key={id} entryId={id} />
    </ModalScreen>
  );
}
