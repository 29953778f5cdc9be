import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { getDurationEnd } from '@/core/domain/vacation-duration';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { startVacation } from '@/core/store/vacation-actions';
import { Button } from '@/ui/components/button';
import { ScrollContent } from '@/ui/components/scroll-content';
import { SwitchRow } from '@/ui/components/switch-row';
import { DEFAULT_DURATION, DurationPicker } from './duration-picker';
import { useVacationTasks } from './use-vacation-tasks';
import { VacationEffectRows } from './vacation-effects';
import { VacationHero } from './vacation-hero';
import { DEPARTURE_LINES } from './vacation-lines';
import { VacationTaskGroup } from './vacation-task-group';

export function VacationSetup({ onStarted }: { onStarted: () => void }): ReactElement {
  const store = useAppStore();
  const today = useAppState((state) => state.moment.today);
  const [chosenEndsOn, setChosenEndsOn] = useState(() => getDurationEnd(DEFAULT_DURATION, today));
  const [shouldMoveTasks, setShouldMoveTasks] = useState(false);
  // The chosen day can pass while the screen is open.
  const endsOn = chosenEndsOn && chosenEndsOn < today ? today : chosenEndsOn;
  const vacationTasks = useVacationTasks(endsOn);

  function submitVacation(): void {
    if (!startVacation(store, endsOn)) return;
    if (shouldMoveTasks) vacationTasks?.moveTasks();
    onStarted();
  }

  return (
    <ScrollContent footer={<Button label="Start vacation" onPress={submitVacation} />}>
      <VacationHero
        speechLines={DEPARTURE_LINES}
        endsOn={endsOn}
        subtitle="For a trip, a sick day or a rest. It starts now."
      />
      <DurationPicker endsOn={endsOn} onChange={setChosenEndsOn} />
      <VacationEffectRows />
      <VacationTaskGroup absenceTasks={vacationTasks?.absenceTasks}>
        {vacationTasks ? (
          <SwitchRow
            icon={CalendarClock}
            tone="accent"
            title={vacationTasks.moveLabel}
            subtitle="Your first day back"
            isOn={shouldMoveTasks}
            onChange={setShouldMoveTasks}
          />
        ) : null}
      </VacationTaskGroup>
    </ScrollContent>
  );
}
