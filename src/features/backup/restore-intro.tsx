import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useMood } from '@/core/store/use-mood';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { DataHero } from './data-hero';

export function RestoreIntro(): ReactElement {
  const mood = useMood();
  return (
    <>
      <DataHero
        mood={mood}
        icon={ArchiveRestore}
        title="Pick up where you left off"
        message="Bring back your tasks, journal, letters and pet from an export."
      />
      <RowGroup>
        <ListRow
          icon={FolderOpen}
          title="Choose your export"
          subtitle="A .json file, or a .zip with photos"
        />
        <ListRow icon={Eye} title="See what’s inside" subtitle="Nothing changes until you say so" />
        <ListRow
          icon={BadgeCheck}
          title="Your membership stays"
          subtitle="It belongs to your Apple Account"
        />
      </RowGroup>
    </>
  );
}
