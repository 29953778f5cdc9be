import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderInput from 'lucide-react-native/icons/folder-input';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { formatDate, formatRelativeDate } from '@/core/domain/format';
import { addDays } from '@/core/domain/local-date';
import { findRecord } from '@/core/domain/records';
import { getOccurrenceDate, type Task } from '@/core/domain/task';
import { getFollowingOccurrence } from '@/core/domain/task-edits';
import { sortLists } from '@/core/domain/task-list';
import { PickerSheet } from '@/features/pickers';
import { ColorDot } from '@/ui/components/color-dot';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { Sheet } from '@/ui/components/sheet';
import { useRowsState, useTaskActions } from './rows-context';

/** The long-press menu of an open task, and the date and list pickers that it leads to. */
export function TaskMenu({ task }: { task: Task }): ReactElement {
  const actions = useTaskActions();
  const { today, locale, lists } = useRowsState((state) => state);
  const [step, setStep] = useState<'menu' | 'date' | 'list'>('menu');
  const occurrenceDate = getOccurrenceDate(task, today);
  const followingDate = getFollowingOccurrence(task, today);
  const dateOptions = [
    { title: 'Today', icon: Sun, date: today },
    { title: 'Tomorrow', icon: Sunrise, date: addDays(today, 1) },
  ].filter(({ date }) => date !== occurrenceDate);

  function closeAndRun(action: () => void): void {
    actions.closeMenu();
    action();
  }

  if (step === 'date') {
    return (
      <PickerSheet
        title="Pick a date"
        mode="date"
        initialValue={occurrenceDate && occurrenceDate > today ? occurrenceDate : today}
        minimumDate={today}
        onPick={(date) => actions.moveToDate([task], date)}
        onClose={actions.closeMenu}
      />
    );
  }

  if (step === 'list') {
    return (
      <Sheet title="Move to list" onClose={actions.closeMenu}>
        <RowGroup>
          {sortLists(lists).map((list) => (
            <ListRow
              key={list.id}
              title={list.name}
              leading={<ColorDot color={list.colorHex} size={14} />}
              isSelected={list.id === task.listId}
              onPress={() => closeAndRun(() => actions.moveToList(task, list))}
            />
          ))}
        </RowGroup>
      </Sheet>
    );
  }

  return (
    <Sheet title={task.title} onClose={actions.closeMenu}>
      <RowGroup>
        {dateOptions.map(({ title, icon, date }) => (
          <ListRow
            key={title}
            title={title}
            icon={icon}
            value={formatDate(date, 'short', locale)}
            hasChevron={false}
            onPress={() => closeAndRun(() => actions.moveToDate([task], date))}
          />
        ))}
        <ListRow title="Pick a date" icon={CalendarDays} onPress={() => setStep('date')} />
        {followingDate ? (
          <ListRow
            title="Skip this one"
            icon={SkipForward}
            value={`Next: ${formatRelativeDate(followingDate, today, locale)}`}
            hasChevron={false}
            onPress={() => closeAndRun(() => actions.skipOccurrence(task))}
          />
        ) : null}
        {lists.length > 1 ? (
          <ListRow
            title="Move to list"
            icon={FolderInput}
            value={findRecord(lists, task.listId)?.name}
            onPress={() => setStep('list')}
          />
        ) : null}
        <ListRow
          title="Delete"
          icon={Trash2}
          tone="destructive"
          hasChevron={false}
          onPress={() => closeAndRun(() => actions.deleteRow(task.id, task))}
        />
      </RowGroup>
    </Sheet>
  );
}
