import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';

export function DataGroup(): ReactElement {
  return (
    <RowGroup title="Your data">
      <ListRow
        title="Export data"
        subtitle="Save a copy of everything"
        icon={Share}
        onPress={() => router.push('/export')}
      />
      <ListRow
        title="Restore from export"
        subtitle="Bring back a saved copy"
        icon={ArchiveRestore}
        onPress={() => router.push('/restore')}
      />
      <ListRow
        title="Delete all data"
        icon={Trash2}
        tone="destructive"
        onPress={() => router.push('/delete-data')}
      />
    </RowGroup>
  );
}
