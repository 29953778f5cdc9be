import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatNumber } from '@/core/domain/format';
import { RECENT_DAY_COUNT } from '@/core/domain/insights/hours';
import type { ReadyInsights } from '@/core/domain/insights/insights';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { createStyles, MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';

/** A larger total fills its third of a small phone at the title size. */
const MAX_TITLE_COUNT = 9999;

export function TotalsCard({ insights }: { insights: ReadyInsights }): ReactElement {
  const styles = useStyles();
  const totals = [
    { label: 'This week', count: insights.weekCount },
    { label: `Last ${RECENT_DAY_COUNT} days`, count: insights.recentCompletions.length },
    { label: 'All time', count: insights.totalCount },
  ];
  return (
    <Card style={styles.card}>
      {totals.map(({ label, count }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatCount(count, 'task')} finished`}
          style={[styles.cell, index > 0 && styles.separated]}
        >
          <AppText
            variant={insights.totalCount > MAX_TITLE_COUNT ? 'heading' : 'title'}
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.sm, flexDirection: 'row' },
  cell: { flex: 1, paddingHorizontal: spacing.xxs, alignItems: 'center' },
  separated: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.separator },
}));
