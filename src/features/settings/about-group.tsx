import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactElement } from 'react';
import { useAppStore } from '@/core/store/store-context';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';

export function AboutGroup(): ReactElement {
  const { version } = useAppStore().services.buildConfig;
  return (
    <RowGroup title="Pet Do List">
      <ListRow
        title="Send feedback"
        subtitle="Report a bug or share an idea"
        icon={MessageCircleHeart}
        onPress={() => router.push('/feedback')}
      />
      <ListRow title="Version" icon={Info} value={version} />
    </RowGroup>
  );
}
