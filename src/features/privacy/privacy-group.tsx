import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { AnalyticsRow } from './analytics-row';

/** The privacy rows of the You tab. */
export function PrivacyGroup(): ReactElement {
  return (
    <RowGroup title="Privacy">
      <AnalyticsRow />
      <ListRow
        icon={ShieldCheck}
        title="Your privacy"
        subtitle="What’s stored and what leaves"
        onPress={() => router.push('/privacy')}
      />
    </RowGroup>
  );
}
