import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { DataHero } from '@/features/backup';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { Screen } from '@/ui/components/screen';
import { ScrollContent } from '@/ui/components/scroll-content';
import { StackHeader } from '@/ui/navigation/stack-header';
import { AnalyticsGroup } from './analytics-group';
import {
  OUTGOING_TOPICS,
  STORED_TOPICS,
  VISIBLE_TOPICS,
  type PrivacyTopic,
} from './privacy-topics';

function renderTopic(topic: PrivacyTopic): ReactElement {
  return <ListRow key={topic.title} {...topic} />;
}

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Your privacy" />
      <ScrollContent>
        <DataHero
          mood="happy"
          icon={ShieldCheck}
          title="What you write stays yours"
          message="There’s no account. We can’t read your tasks, letters or journal, and they’re never used for ads or shown to anyone."
        />
        <RowGroup
          title="Stored on this iPhone"
          footer="“Delete all data” in You removes it from this iPhone."
        >
          {STORED_TOPICS.map(renderTopic)}
        </RowGroup>
        <AnalyticsGroup />
        <RowGroup title="What else can leave">{OUTGOING_TOPICS.map(renderTopic)}</RowGroup>
        <RowGroup title="What people nearby can see">{VISIBLE_TOPICS.map(renderTopic)}</RowGroup>
      </ScrollContent>
    </Screen>
  );
}
