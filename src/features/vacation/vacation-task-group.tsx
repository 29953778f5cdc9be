import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { AbsenceTask } from '@/core/domain/absence-tasks';
import { formatCount } from '@/core/domain/format';
import { Button } from '@/ui/components/button';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { Sheet } from '@/ui/components/sheet';
import { AbsenceTaskList } from './absence-task-list';
import { AbsenceTaskRow } from './absence-task-row';

const PREVIEW_ROW_COUNT = 3;
const SHEET_LIST_HEIGHT_RATIO = 0.65;

interface VacationTaskGroupProps {
  /** Undefined for a vacation with no planned end. */
  absenceTasks: AbsenceTask[] | undefined;
  /** The row that offers to move the tasks. It is shown only when there are some. */
  children: ReactNode;
}

function renderRow(absenceTask: AbsenceTask): ReactElement {
  return <AbsenceTaskRow {...absenceTask} />;
}

/** The tasks that are due during the vacation. */
export function VacationTaskGroup({
  absenceTasks,
  children,
}: VacationTaskGroupProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!absenceTasks?.length) {
    return (
      <RowGroup title="Your tasks">
        {absenceTasks ? (
          <ListRow
            icon={CalendarCheck}
            title="Nothing is due"
            subtitle="These days are all yours."
          />
        ) : (
          <ListRow
            icon={ListChecks}
            title="They’ll wait for you"
            subtitle="When you’re back, one tap sorts out whatever came due."
          />
        )}
      </RowGroup>
    );
  }

  const countText = formatCount(absenceTasks.length, 'task');
  const title = `${countText} due in that time`;
  return (
    <>
      <RowGroup title={title}>
        {children}
        {absenceTasks.slice(0, PREVIEW_ROW_COUNT).map((absenceTask) => (
          <AbsenceTaskRow key={absenceTask.task.id} {...absenceTask} />
        ))}
        {absenceTasks.length > PREVIEW_ROW_COUNT ? (
          <Button
            isCompact
            variant="plain"
            label={`Show all ${countText}`}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : null}
      </RowGroup>
      {isSheetOpen ? (
        <Sheet title={title} isContentDraggable={false} onClose={() => setIsSheetOpen(false)}>
          <AbsenceTaskList
            absenceTasks={absenceTasks}
            maxHeightRatio={SHEET_LIST_HEIGHT_RATIO}
            renderRow={renderRow}
          />
        </Sheet>
      ) : null}
    </>
  );
}
