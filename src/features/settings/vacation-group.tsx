import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import type { AppState } from '@/core/store/app-store';
import { useAppState } from '@/core/store/store-context';
import { describeVacation } from '@/features/vacation';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';

function selectSubtitle({ data: { vacation }, moment, locale }: AppState): string {
  if (!vacation.active) return 'For trips, sick days and rest';
  return describeVacation(vacation.endsOn, moment.today, locale);
}

export function VacationGroup(): ReactElement {
  const isAway = useAppState((state) => state.data.vacation.active);
  const subtitle = useAppState(selectSubtitle);
  return (
    <RowGroup title="Time off">
      <ListRow
        title="Vacation mode"
        subtitle={subtitle}
        icon={TreePalm}
        tone="accent"
        value={isAway ? 'On' : 'Off'}
        onPress={() => router.push('/vacation')}
      />
    </RowGroup>
  );
}
