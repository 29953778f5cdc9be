import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';

/** The data rows of the You tab. `children` are rows that come first. */
export function DataGroup({ children }: { children?: ReactNode }): ReactElement {
  return (
    <RowGroup title="Your data">
      {children}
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
