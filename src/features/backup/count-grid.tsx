import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DataCounts } from '@/core/domain/exported-data';
import { formatNumber } from '@/core/domain/format';
import { AppText } from '@/ui/components/app-text';
import { RowGroup } from '@/ui/components/row-group';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';

const CELLS: { key: keyof DataCounts; label: string }[] = [
  { key: 'openTasks', label: 'Open tasks' },
  { key: 'completions', label: 'Things done' },
  { key: 'lists', label: 'Lists' },
  { key: 'journalEntries', label: 'Moments' },
  { key: 'photos', label: 'Photos' },
  { key: 'letters', label: 'Letters' },
];
const ROWS = [CELLS.slice(0, 3), CELLS.slice(3)];

interface CountGridProps {
  title: string;
  counts: DataCounts;
  footer?: string;
}

export function CountGrid({ title, counts, footer }: CountGridProps): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <RowGroup title={title} footer={footer}>
        {ROWS.map((cells, index) => (
          <View key={index} style={styles.row}>
            {cells.map(({ key, label }) => (
              <View
                key={key}
                accessible
                aria-label={`${label}: ${counts[key]}`}
                role="group"
                style={styles.cell}
              >
                <AppText variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                  {formatNumber(counts[key])}
                </AppText>
                <AppText
                  variant="caption"
                  color="textSecondary"
                  isCentered
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
