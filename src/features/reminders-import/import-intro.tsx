import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import type { PetReaction } from '@/features/pet';
import { SceneCard } from '@/features/scene-card';
import { Button } from '@/ui/components/button';
import { ListRow } from '@/ui/components/list-row';
import { RowGroup } from '@/ui/components/row-group';
import { ScrollContent } from '@/ui/components/scroll-content';
import { INTRO_LINES } from './import-lines';

const REACTION: PetReaction = { id: 'import-intro', kind: 'greeting' };

interface ImportIntroProps {
  isPrompting: boolean;
  onContinue: () => void;
}

/** The explanation that precedes the system's permission prompt. */
export function ImportIntro({ isPrompting, onContinue }: ImportIntroProps): ReactElement {
  return (
    <ScrollContent
      footer={<Button label="Continue" isLoading={isPrompting} onPress={onContinue} />}
    >
      <SceneCard
        speechLines={INTRO_LINES}
        reaction={REACTION}
        title="Bring your reminders along"
        subtitle="Next, your iPhone will ask to allow access."
      />
      <RowGroup>
        <ListRow
          icon={ListChecks}
          title="You choose the lists"
          subtitle="Dates, notes and priorities come too."
        />
        <ListRow icon={Copy} title="It makes a copy" subtitle="Nothing in Reminders is changed." />
        <ListRow icon={ShieldCheck} title="It stays private" subtitle="Nothing is uploaded." />
      </RowGroup>
    </ScrollContent>
  );
}
