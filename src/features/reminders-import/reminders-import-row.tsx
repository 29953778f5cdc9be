import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';
import { ListRow } from '@/ui/components/list-row';

/** The row in You that opens the import. */
export function RemindersImportRow(): ReactElement {
  const store = useAppStore();

  function openImport(): void {
    if (requireAccess(store)) router.push('/reminders-import');
  }

  return (
    <ListRow
      title="Import from Reminders"
      subtitle="Copy your lists over"
      icon={ListPlus}
      onPress={openImport}
    />
  );
}
