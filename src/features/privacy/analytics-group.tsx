import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANALYTICS_EVENTS } from '@/core/domain/analytics/event-counts';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { RowGroup } from '@/ui/components/row-group';
import { spacing } from '@/ui/theme';
import { AnalyticsRow } from './analytics-row';
import { EVENT_LABELS } from './privacy-topics';

const SENDING_NOTE =
  'The waiting totals are sent to us when you next open the app, with no name, ID, cookie or anything you wrote. As with any web request, our server sees your IP address, language, and app and system versions. Switching off erases what is waiting.';
const NOT_SENDING_NOTE = 'This version of the app counts and sends nothing, even with this on.';

/** The switch, and every event with the count that is waiting to be sent. */
export function AnalyticsGroup(): ReactElement {
  const { analyticsUrl } = useAppStore().services.buildConfig;
  const counts = useAppState((state) => state.data.analyticsCounts);
  return (
    <RowGroup title="What is counted" footer={analyticsUrl ? SENDING_NOTE : NOT_SENDING_NOTE}>
      <AnalyticsRow />
      <View style={styles.table}>
        <View style={styles.row}>
          <AppText variant="label" style={styles.label}>
            Everything counted
          </AppText>
          <AppText variant="label">Waiting</AppText>
        </View>
        {ANALYTICS_EVENTS.map((event) => (
          <View
            key={event}
            accessible
            aria-label={`${EVENT_LABELS[event]}: ${counts[event] ?? 0}`}
            style={styles.row}
          >
            <AppText variant="caption" color="textSecondary" style={styles.label}>
              {EVENT_LABELS[event]}
            </AppText>
            <AppText variant="label" color={counts[event] ? 'primary' : 'textSecondary'}>
              {counts[event] ?? 0}
            </AppText>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.md, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
