import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import type { LocalDate } from '@/core/domain/local-date';
import { useAppStore } from '@/core/store/store-context';
import { changeVacationEnd, returnFromVacation } from '@/core/store/vacation-actions';
import { Button } from '@/ui/components/button';
import { ListRow } from '@/ui/components/list-row';
import { ScrollContent } from '@/ui/components/scroll-content';
import { DurationPicker } from './duration-picker';
import { useVacationTasks } from './use-vacation-tasks';
import { VacationEffectRows } from './vacation-effects';
import { VacationHero } from './vacation-hero';
import { EXTENSION_LINES } from './vacation-lines';
import { VacationTaskGroup } from './vacation-task-group';

interface ActiveVacationProps {
  endsOn: LocalDate | undefined;
  onEnded: () => void;
}

/** Manages the vacation in progress. Each change applies at once. */
export function ActiveVacation({ endsOn, onEnded }: ActiveVacationProps): ReactElement {
  const store = useAppStore();
  const vacationTasks = useVacationTasks(endsOn);

  function endVacation(): void {
    if (returnFromVacation(store)) onEnded();
  }

  return (
    <ScrollContent footer={<Button label="I’m back" onPress={endVacation} />}>
      <VacationHero
        speechLines={EXTENSION_LINES}
        endsOn={endsOn}
        subtitle="Plans changed? Choose again from today."
      />
      <DurationPicker endsOn={endsOn} onChange={(date) => changeVacationEnd(store, date)} />
      <VacationTaskGroup absenceTasks={vacationTasks?.absenceTasks}>
        {vacationTasks ? (
          <ListRow
            icon={CalendarClock}
            tone="accent"
            title={vacationTasks.moveLabel}
            subtitle="Your first day back"
            trailing={
              <Button
                isCompact
                variant="secondary"
                label="Move"
                accessibilityLabel={vacationTasks.moveLabel}
                onPress={vacationTasks.moveTasks}
              />
            }
          />
        ) : null}
      </VacationTaskGroup>
      <VacationEffectRows />
    </ScrollContent>
  );
}
