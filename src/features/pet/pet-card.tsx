import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import { getMood } from '@/core/domain/mood';
import { getDayIndex } from '@/core/domain/variants';
import { recordPetting } from '@/core/store/pet-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { playHaptic } from '@/ui/motion';
import { radius, spacing } from '@/ui/theme';
import { selectFlowers } from './art/flowers';
import { getDayPeriod } from './art/scene-layers';
import { formatMoodLabel } from './mood-label';
import { MoodMeter } from './mood-meter';
import { PetScene } from './pet-scene';
import { getActiveReturn, getListStatus, selectSpeech } from './speech/select-speech';
import { usePetReaction } from './use-pet-reaction';

function formatFlowerCount(flowerCount: number): string {
  if (flowerCount === 0) return 'Each task grows a flower';
  return `${formatCount(flowerCount, 'flower')} grew today`;
}

interface PetCardProps {
  /** Pass false while the card is scrolled out of view, to stop its animation. */
  isVisible?: boolean;
  /** Replaces the count of today's flowers. */
  subtitle?: string;
  /** Shown in place of the mood meter. */
  action?: ReactNode;
}

/** The pet on Home, connected to the store. */
export function PetCard({ isVisible = true, subtitle, action }: PetCardProps): ReactElement {
  const store = useAppStore();
  const name = useAppState(({ data }) => data.pet.name);
  const mood = useAppState(({ data, moment }) => getMood(data, moment.now));
  const score = useAppState(({ data }) => Math.round(data.pet.moodScore));
  const today = useAppState(({ moment }) => moment.today);
  const time = useAppState(({ moment }) => moment.time);
  const tasks = useAppState(({ data }) => data.tasks);
  const completions = useAppState(({ data }) => data.completions);
  const activeReturn = useAppState(({ data, moment }) =>
    getActiveReturn(data.pet.lastReturn, moment.now),
  );
  const flowers = useMemo(() => selectFlowers(completions, today), [completions, today]);
  const listStatus = useMemo(() => getListStatus(tasks, today), [tasks, today]);
  const { reaction, recentEvent, eventCount } = usePetReaction(activeReturn?.greetedAt);

  const speechState = {
    mood,
    period: getDayPeriod(time),
    listStatus,
    completedCount: flowers.length,
    greetingReason: activeReturn?.reason,
  };
  const dayIndex = getDayIndex(today);
  const speech = recentEvent
    ? selectSpeech({ ...speechState, event: recentEvent }, dayIndex + eventCount)
    : selectSpeech(speechState, dayIndex);

  // Completions and undo are announced by their toast.
  const announcement = recentEvent?.kind === 'petting' ? speech : undefined;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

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
