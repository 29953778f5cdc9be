import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useState, type ReactElement } from 'react';
import { IconButton } from '@/ui/components/icon-button';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { Sheet } from '@/ui/components/sheet';
import type { SortOrder } from './task-sections';

const SORT_OPTIONS = [
  { value: 'dueDate', title: 'Due date', subtitle: 'Today first', icon: CalendarDays },
  { value: 'priority', title: 'Priority', subtitle: 'Most important first', icon: Flag },
] as const;

interface SortButtonProps {
  order: SortOrder;
  onChange: (order: SortOrder) => void;
}

export const SortButton = memo(function SortButton({
  order,
  onChange,
}: SortButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOrder(value: SortOrder): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <IconButton icon={ArrowUpDown} label="Sort" onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {SORT_OPTIONS.map(({ value, ...row }) => (
              <ListRow
                key={value}
                {...row}
                isSelected={value === order}
                onPress={() => selectOrder(value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      ) : null}
    </>
  );
});
