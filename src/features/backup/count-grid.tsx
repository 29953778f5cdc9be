import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DataCounts } from '@/core/domain/exported-data';
import { formatNumber } from '@/core/domain/format';
import { AppText } from '@/ui/components/app-text';
import { RowGroup } from '@/ui/components/row-group';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';

const CELLS: { key: keyof DataCounts; singular: string; plural: string }[] = [
  { key: 'openTasks', singular: 'Open task', plural: 'Open tasks' },
  { key: 'completions', singular: 'Thing done', plural: 'Things done' },
  { key: 'lists', singular: 'List', plural: 'Lists' },
  { key: 'journalEntries', singular: 'Moment', plural: 'Moments' },
  { key: 'photos', singular: 'Photo', plural: 'Photos' },
  { key: 'letters', singular: 'Letter', plural: 'Letters' },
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
            {cells.map(({ key, singular, plural }) => (
              <View
                key={key}
                accessible
                aria-label={`${plural}: ${counts[key]}`}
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
                  {counts[key] === 1 ? singular : plural}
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
