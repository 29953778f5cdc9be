import type { ReactElement } from 'react';
import { DataGroup } from '@/features/backup';
import { MembershipGroup } from '@/features/membership';
import { NotificationSettings } from '@/features/notifications';
import { PrivacyGroup } from '@/features/privacy';
import { RemindersImportRow } from '@/features/reminders-import';
import { PageHeader } from '@/ui/components/page-header';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { FeedbackGroup } from './feedback-group';
import { PetProfileCard } from './pet-profile-card';
import { VacationGroup } from './vacation-group';
import { VersionFooter } from './version-footer';

export function YouScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent isInTab>
        <PageHeader eyebrow="Pet and settings" title="You" />
        <PetProfileCard />
        <VacationGroup />
        <NotificationSettings />
        <MembershipGroup />
        <PrivacyGroup />
        <DataGroup>
          <RemindersImportRow />
        </DataGroup>
        <FeedbackGroup />
        <VersionFooter />
      </ScrollContent>
    </Screen>
  );
}
