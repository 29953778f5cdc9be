import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Mood } from '@/core/domain/mood';
import { getDayIndex, selectVariant } from '@/core/domain/variants';
import { useAppState } from '@/core/store/store-context';
import { PetScene, type PetReaction } from '@/features/pet';
import { Card } from '@/ui/components/card';
import { radius } from '@/ui/theme';
import { SLEEPING_THANK_YOU_LINE, THANK_YOU_LINES } from './feedback-lines';

const REACTION: PetReaction = { id: 'thank-you', kind: 'greeting' };

export function ThankYouScene({ mood }: { mood: Mood }): ReactElement {
  const category = useAppState((state) => state.data.feedbackDraft.category);
  const { today, time } = useAppState((state) => state.moment);
  const line = selectVariant(THANK_YOU_LINES[category], getDayIndex(today));
  return (
    <Card style={styles.card}>
      <PetScene
        backdrop={mood === 'away' ? 'beach' : 'meadow'}
        time={time}
        mood={mood}
        speech={mood === 'sleeping' ? SLEEPING_THANK_YOU_LINE : line}
        reaction={REACTION}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.sheet } });
