import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Vacation } from '@/core/domain/vacation';
import { useAppState } from '@/core/store/store-context';
import { Screen } from '@/ui/components/screen';
import { playHaptic } from '@/ui/motion';
import { StackHeader } from '@/ui/navigation/stack-header';
import { ActiveVacation } from './active-vacation';
import { VacationSetup } from './vacation-setup';

export function VacationScreen(): ReactElement {
  const storedVacation = useAppState((state) => state.data.vacation);
  // The screen keeps its content during the exit transition. Otherwise the second tap of a double
  // tap on "Start vacation" would land on "I’m back".
  const [vacationBeforeExit, setVacationBeforeExit] = useState<Vacation>();
  const vacation = vacationBeforeExit ?? storedVacation;

  function exitToHome(): void {
    setVacationBeforeExit(vacation);
    playHaptic('success');
    router.dismissTo('/');
  }

  return (
    <Screen>
      <StackHeader title="Vacation mode" />
      {vacation.active ? (
        <ActiveVacation endsOn={vacation.endsOn} onEnded={exitToHome} />
      ) : (
        <VacationSetup onStarted={exitToHome} />
      )}
    </Screen>
  );
}
