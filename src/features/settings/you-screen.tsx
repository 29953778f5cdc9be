import type { ReactElement } from 'react';
import { NotificationSettings } from '@/features/notifications';
import { PageHeader } from '@/ui/components/page-header';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { AboutGroup } from './about-group';
import { PetProfileCard } from './pet-profile-card';
import { VacationGroup } from './vacation-group';

export function YouScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent isInTab>
        <PageHeader eyebrow="Pet and settings" title="You" />
        <PetProfileCard />
        <VacationGroup />
        <NotificationSettings />
        <AboutGroup />
      </ScrollContent>
    </Screen>
  );
}
