import Coffee from 'lucide-react-native/icons/coffee';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useAppState } from '@/core/store/store-context';
import { useHasTaskStorageProblem } from '@/features/tasks';
import { ListRow, type ListRowProps } from '@/ui/components/list-row';
import type { HomeTasks } from './use-home-tasks';

const STORAGE_PROBLEM_ROW: ListRowProps = {
  icon: LifeBuoy,
  tone: 'accent',
  title: 'Some tasks didn’t open',
  subtitle: 'The note above says what you can do.',
};

function describeEmptyDay({ hasAnyTask, doneEntries }: HomeTasks, petName: string): ListRowProps {
  if (!hasAnyTask) {
    return {
      icon: Sprout,
      title: 'Add your first task.',
      subtitle: `Even a tiny one makes ${petName}’s day.`,
    };
  }
  if (doneEntries.length > 0) {
    return {
      icon: PartyPopper,
      tone: 'accent',
      title: 'All done for today',
      subtitle: `Put your feet up with ${petName}.`,
    };
  }
  return {
    icon: Coffee,
    title: 'Nothing due today',
    subtitle: `${petName} is glad of the company.`,
  };
}

/** What "Up next" shows in place of tasks. */
export function UpNextMessage({ homeTasks }: { homeTasks: HomeTasks }): ReactElement {
  const petName = useAppState((state) => state.data.pet.name);
  const hasStorageProblem = useHasTaskStorageProblem();
  if (hasStorageProblem) return <ListRow {...STORAGE_PROBLEM_ROW} />;
  return <ListRow {...describeEmptyDay(homeTasks, petName)} />;
}
