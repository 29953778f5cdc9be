import { memo, useMemo, type ReactElement } from 'react';
import { buildInsights } from '@/core/domain/insights/insights';
import { LettersRow } from '@/features/letters';
import { PageHeader } from '@/ui/components/page-header';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { BestHoursCard, WeekCard } from './chart-cards';
import { InactiveCard, LearningCard } from './empty-state-cards';
import { ObservationSection } from './observation-section';
import { TotalsCard } from './totals-card';
import { useInsightsSnapshot, type InsightsSnapshot } from './use-insights-snapshot';

/** Memoized because the focus effect renders its parent a second time on mount. */
const InsightsContent = memo(function InsightsContent({
  completions,
  tasks,
  lists,
  today,
}: InsightsSnapshot) {
  const insights = useMemo(() => buildInsights(completions, today), [completions, today]);
  return (
    <ScrollContent isInTab>
      <PageHeader eyebrow="Your rhythm" title="Insights" />
      {insights.status === 'learning' ? <LearningCard totalCount={insights.totalCount} /> : null}
      {insights.status === 'inactive' ? <InactiveCard totalCount={insights.totalCount} /> : null}
      {insights.status === 'ready' ? <TotalsCard insights={insights} /> : null}
      <LettersRow />
      {insights.status === 'ready' ? (
        <>
          <BestHoursCard insights={insights} />
          <WeekCard insights={insights} today={today} />
          <ObservationSection
            completions={insights.recentCompletions}
            tasks={tasks}
            lists={lists}
            today={today}
          />
        </>
      ) : null}
    </ScrollContent>
  );
});

export function InsightsScreen(): ReactElement {
  const snapshot = useInsightsSnapshot();
  return (
    <Screen>
      <InsightsContent {...snapshot} />
    </Screen>
  );
}
