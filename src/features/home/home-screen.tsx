import type { ReactElement } from 'react';
import { formatDate } from '@/core/domain/format';
import { useAppState } from '@/core/store/store-context';
import { PageHeader } from '@/ui/components/page-header';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';

export function HomeScreen(): ReactElement {
  const date = useAppState(({ moment, locale }) => formatDate(moment.today, 'full', locale));
  return (
    <Screen>
      <ScrollContent isInTab>
        <PageHeader eyebrow={date} title="Today" />
      </ScrollContent>
    </Screen>
  );
}
