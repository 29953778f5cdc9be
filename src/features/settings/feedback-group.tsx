import { router } from 'expo-router';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactElement } from 'react';
import { useAppState } from '@/core/store/store-context';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';

export function FeedbackGroup(): ReactElement {
  const hasDraft = useAppState((state) => state.data.feedbackDraft.message.trim() !== '');
  return (
    <RowGroup title="Get in touch">
      <ListRow
        title="Send feedback"
        subtitle={hasDraft ? 'Your draft is saved' : 'Report a bug or share an idea'}
        icon={MessageCircleHeart}
        tone="accent"
        onPress={() => router.push('/feedback')}
      />
    </RowGroup>
  );
}
