import type { ReactElement } from 'react';
import { LettersRow } from '@/features/letters';
import { PageHeader } from '@/ui/components/page-header';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { BestHoursCard, WeekCard } from './chart-cards';
import { InactiveCard, LearningCard } from './empty-state-cards';
import { ObservationSection } from './observation-section';
import { TotalsCard } from './totals-card';
import { useInsights } from './use-insights';

export function InsightsScreen(): ReactElement {
  const { insights, today } = useInsights();
  return (
    <Screen>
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
            {insights.observations.length > 0 ? (
              <ObservationSection observations={insights.observations} today={today} />
            ) : null}
          </>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
