import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { returnFromVacation } from '@/core/store/vacation-actions';
import { PetCard } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { RowGroup } from '@/ui/components/row-group';
import { playHaptic } from '@/ui/motion';
import { spacing } from '@/ui/theme';
import { VacationEffectSummary } from './vacation-effects';
import { describeVacation } from './vacation-text';

/** Replaces the pet card on Home during a vacation. */
export function AwayCard({ isVisible }: { isVisible?: boolean }): ReactElement | null {
  const store = useAppStore();
  const vacation = useAppState((state) => state.data.vacation);
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  if (!vacation.active) return null;

  function endVacation(): void {
    if (returnFromVacation(store)) playHaptic('success');
  }

  return (
    <View style={styles.cards}>
      <PetCard
        isVisible={isVisible}
        subtitle={describeVacation(vacation.endsOn, today, locale)}
        action={<Button isCompact variant="secondary" label="I’m back" onPress={endVacation} />}
      />
      <RowGroup>
        <VacationEffectSummary />
        <Button
          isCompact
          variant="plain"
          icon={CalendarDays}
          label={vacation.endsOn ? 'Change last day' : 'Set a last day'}
          onPress={() => router.navigate('/vacation')}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } });
