import Flower2 from 'lucide-react-native/icons/flower-2';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNumber } from '@/core/domain/format';
import type { LetterStats } from '@/core/domain/letters/letter';
import { AppText } from '@/ui/components/app-text';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { radius, spacing } from '@/ui/theme';
import { useStationeryPalette } from './palette';

/** Fits "Wednesday" at the default text size. At larger sizes, the tiles wrap to one column. */
const MIN_TILE_WIDTH = 130;

interface StatTileProps {
  icon: IconComponent;
  label: string;
  value: string | number;
}

function StatTile({ icon, label, value }: StatTileProps): ReactElement {
  const backgroundColor = useStationeryPalette().envelope;
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const text = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <View
      accessible
      aria-label={`${label}: ${text}`}
      style={[styles.tile, { backgroundColor, flexBasis }]}
    >
      <View style={styles.label}>
        <Icon icon={icon} size={15} color="accent" />
        <AppText variant="caption" color="accent" style={styles.labelText}>
          {label}
        </AppText>
      </View>
      <AppText variant="heading">{text}</AppText>
    </View>
  );
}

function BestDayTile({ stats }: { stats: LetterStats }): ReactElement | null {
  // A tie between the period's two Sundays has only one name.
  const tiedDays = [...new Set(stats.tiedDays)];
  if (tiedDays.length > 1) {
    const shortNames = tiedDays.map((day) => day.slice(0, 3));
    return <StatTile icon={Sun} label="Best days" value={shortNames.join(' & ')} />;
  }
  return stats.bestDay ? <StatTile icon={Sun} label="Best day" value={stats.bestDay} /> : null;
}

/** A value of zero is never shown, and a week with no completions shows nothing. */
export function WeekStats({ stats }: { stats: LetterStats }): ReactElement | null {
  if (stats.completed === 0) return null;
  return (
    <View style={styles.tiles}>
      <StatTile icon={Flower2} label="Finished" value={stats.completed} />
      <StatTile icon={Sprout} label="Effort points" value={stats.effortPoints} />
      <BestDayTile stats={stats} />
      {stats.journalCount > 0 ? (
        <StatTile icon={NotebookPen} label="Moments" value={stats.journalCount} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.xxs },
  tile: { flexGrow: 1, flexShrink: 1, padding: spacing.sm, borderRadius: radius.control, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labelText: { flex: 1 },
});
