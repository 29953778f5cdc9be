import BellOff from 'lucide-react-native/icons/bell-off';
import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import type { IconComponent } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/icon-tile';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { spacing } from '@/ui/theme';

/** Above this text scale, the longest word no longer fits in a third of a 375-point screen. */
const MAX_COLUMN_FONT_SCALE = 1.15;

interface VacationEffect {
  icon: IconComponent;
  title: string;
  subtitle: string;
}

function useVacationEffects(): VacationEffect[] {
  const petName = useAppState((state) => state.data.pet.name);
  return [
    {
      icon: BellOff,
      title: 'Notifications are off',
      subtitle: 'Afterward, they start again the next time you open the app.',
    },
    { icon: Heart, title: `${petName}’s mood is safe`, subtitle: 'It stays just as you left it.' },
    {
      icon: Repeat,
      title: 'Nothing piles up',
      subtitle: 'Each repeating task waits just once, and your list stays open.',
    },
  ];
}

export function VacationEffectRows(): ReactElement {
  return (
    <RowGroup title="While you’re away">
      {useVacationEffects().map((effect) => (
        <ListRow key={effect.title} {...effect} />
      ))}
    </RowGroup>
  );
}

/** The titles side by side, which leaves room for the tasks on Home. */
export function VacationEffectSummary(): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_COLUMN_FONT_SCALE;
  return (
    <View style={isStacked ? styles.stack : styles.columns}>
      {useVacationEffects().map(({ icon, title }) => (
        <View key={title} style={isStacked ? styles.row : styles.column}>
          <IconTile icon={icon} />
          <AppText
            variant="caption"
            isCentered={!isStacked}
            style={isStacked ? styles.rowTitle : styles.columnTitle}
          >
            {title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm, flexDirection: 'row' },
  column: { flex: 1, paddingHorizontal: spacing.xxs, alignItems: 'center', gap: 6 },
  stack: { padding: spacing.md, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowTitle: { flex: 1 },
  // Each title takes two lines on every screen width.
  columnTitle: { maxWidth: 96 },
});
