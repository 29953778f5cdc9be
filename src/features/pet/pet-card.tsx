import { memo, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { formatCount } from '@/core/domain/format';
import { getMood } from '@/core/domain/mood';
import { hasProblem } from '@/core/domain/storage-problem';
import { getDayIndex } from '@/core/domain/variants';
import type { AppState } from '@/core/store/app-store';
import { recordPetting } from '@/core/store/pet-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { playHaptic } from '@/ui/motion';
import { radius, spacing } from '@/ui/theme';
import { selectFlowers } from './art/flowers';
import { getDayPeriod } from './art/scene-layers';
import { formatMoodLabel } from './mood-label';
import { MoodMeter } from './mood-meter';
import { PetScene } from './pet-scene';
import {
  getActiveReturn,
  getListStatus,
  selectSpeech,
  type SpeechState,
} from './speech/select-speech';
import { usePetReaction } from './use-pet-reaction';

function formatFlowerCount(flowerCount: number): string {
  if (flowerCount === 0) return 'Each task grows a flower';
  return `${formatCount(flowerCount, 'flower')} grew today`;
}

function selectPetCardState({ data, moment, petEvent }: AppState) {
  return {
    name: data.pet.name,
    mood: getMood(data, moment.now),
    score: Math.round(data.pet.moodScore),
    today: moment.today,
    time: moment.time,
    tasks: data.tasks,
    hasTaskStorageProblem: hasProblem(data.storageProblems, 'tasks'),
    completions: data.completions,
    activeReturn: getActiveReturn(data.pet.lastReturn, moment.now),
    petEvent,
  };
}
type PetCardState = ReturnType<typeof selectPetCardState>;

interface PetCardProps {
  /** Pass false while the card is scrolled out of view, to stop its animation. */
  isVisible?: boolean;
  /** Replaces the count of today's flowers. */
  subtitle?: string;
  /** Shown in place of the mood meter. */
  action?: ReactNode;
}

const PetCardContent = memo(function PetCardContent({
  state,
  isVisible = true,
  subtitle,
  action,
}: PetCardProps & { state: PetCardState }): ReactElement {
  const store = useAppStore();
  const { name, mood, score, today, time, tasks, completions, activeReturn, petEvent } = state;
  const flowers = useMemo(() => selectFlowers(completions, today), [completions, today]);
  const listStatus = useMemo(() => getListStatus(tasks, today), [tasks, today]);
  const { reaction, recentEvent, eventCount } = usePetReaction(petEvent, activeReturn?.greetedAt);

  const speechState: SpeechState = {
    mood,
    period: getDayPeriod(time),
    listStatus: state.hasTaskStorageProblem ? 'unknown' : listStatus,
    completedCount: flowers.length,
    greetingReason: activeReturn?.reason,
  };
  const dayIndex = getDayIndex(today);
  const speech = recentEvent
    ? selectSpeech({ ...speechState, event: recentEvent }, dayIndex + eventCount)
    : selectSpeech(speechState, dayIndex);

  // Completions and undo are announced by their toast.
  useAnnouncement(recentEvent?.kind === 'petting' ? speech : undefined);

  function handlePress() {
    playHaptic('petting');
    recordPetting(store);
  }

  return (
    <Card style={styles.card}>
      <PetScene
        backdrop={mood === 'away' ? 'beach' : 'meadow'}
        time={time}
        mood={mood}
        score={score}
        speech={speech}
        flowers={flowers}
        reaction={reaction}
        isAnimated={isVisible}
        onPress={handlePress}
        pressLabel={`Pet ${name}`}
      />
      <View style={styles.footer}>
        <View style={styles.labels}>
          <AppText variant="heading">{formatMoodLabel(name, mood)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle ?? formatFlowerCount(flowers.length)}
          </AppText>
        </View>
        <MoodMeter score={score} isVisuallyHidden={Boolean(action)} />
        {action}
      </View>
    </Card>
  );
});

/** The pet on Home. It updates after the frame that responds to a tap, and adds nothing to it. */
export function PetCard(props: PetCardProps): ReactElement {
  const state = useDeferredValue(useAppState(useShallow(selectPetCardState)));
  return <PetCardContent {...props} state={state} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  labels: { flexGrow: 1, flexBasis: '55%' },
});
