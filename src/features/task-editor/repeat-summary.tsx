import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRelativeDate } from '@/core/domain/format';
import { describeRepeatRule } from '@/core/domain/repeat-description';
import { getRepeatRule, listDueDates, type Schedule } from '@/core/domain/task-schedule';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { createStyles, radius, spacing } from '@/ui/theme';

const DATE_COUNT = 3;
const SHORTEST_MONTH_DAYS = 28;

/** The rule as a sentence, with its next dates. It renders nothing while the rule is invalid. */
export function RepeatSummary({ schedule }: { schedule: Schedule }): ReactElement | null {
  const styles = useStyles();
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  const rule = getRepeatRule(schedule);
  if (!rule) return null;

  const dates = listDueDates(schedule, today, DATE_COUNT);
  const hasFallback = (rule.dayOfMonth ?? 0) > SHORTEST_MONTH_DAYS;
  return (
    <View accessible style={styles.summary}>
      <AppText variant="label" color="primary">
        {describeRepeatRule(rule, locale)}
        {hasFallback ? ', or the last day of a shorter month' : null}
      </AppText>
      <AppText variant="caption">
        {dates.map((date) => formatRelativeDate(date, today, locale)).join(' · ')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    padding: spacing.sm,
    gap: 2,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));
