import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatDate, formatHour } from '@/core/domain/format';
import { RECENT_DAY_COUNT } from '@/core/domain/insights/hours';
import type { ReadyInsights } from '@/core/domain/insights/insights';
import type { LocalDate } from '@/core/domain/local-date';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import type { IconComponent } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/icon-tile';
import { spacing } from '@/ui/theme';
import { BarChart } from './bar-chart';

const LABELED_HOURS = [0, 6, 12, 18];

interface ChartCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  children: ReactNode;
}

function ChartCard({ icon, title, subtitle, children }: ChartCardProps): ReactElement {
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

export function BestHoursCard({ insights }: { insights: ReadyInsights }): ReactElement {
  const locale = useAppState((state) => state.locale);
  const bars = insights.hourTotals.map((total) => ({
    label: formatHour(total.hour, locale),
    count: total.count,
    isHighlighted: insights.bestHours.includes(total),
  }));
  const bestBars = bars.filter(({ isHighlighted }) => isHighlighted);
  const bestLabels = bestBars.map(({ label }) => label).join(' and ');
  const bestValues = bestBars.map(({ label, count }) => `${count} at ${label}`).join(' and ');
  return (
    <ChartCard
      icon={Clock}
      title="Best hours"
      subtitle={`${bestLabels}, over ${RECENT_DAY_COUNT} days`}
    >
      <BarChart
        summary={`Tasks finished by hour over ${RECENT_DAY_COUNT} days. Most: ${bestValues}.`}
        bars={bars}
        axisLabels={LABELED_HOURS.map((hour) => formatHour(hour, locale))}
        cornerRadius={3}
      />
    </ChartCard>
  );
}

interface WeekCardProps {
  insights: ReadyInsights;
  today: LocalDate;
}

export function WeekCard({
  insights: { dayTotals, weekCount },
  today,
}: WeekCardProps): ReactElement {
  const locale = useAppState((state) => state.locale);
  const bars = dayTotals.map(({ date, count }) => ({
    label: date === today ? 'Today' : formatDate(date, 'weekday', locale),
    count,
    isHighlighted: date === today && count > 0,
  }));
  const values = bars
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => `${label} ${count}`);
  const subtitle = weekCount > 0 ? `${formatCount(weekCount, 'task')} so far` : 'A fresh page';
  return (
    <ChartCard icon={CalendarDays} title="This week" subtitle={subtitle}>
      <BarChart
        summary={`Tasks finished by day this week. ${values.join(', ') || subtitle}.`}
        bars={bars}
        axisLabels={dayTotals.map(({ date }) => formatDate(date, 'shortWeekday', locale))}
        cornerRadius={7}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
