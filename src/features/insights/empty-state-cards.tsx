import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import { MIN_COMPLETION_COUNT, RECENT_DAY_COUNT } from '@/core/domain/insights/hours';
import { getDayIndex, selectVariant, type Variants } from '@/core/domain/variants';
import { useAppState } from '@/core/store/store-context';
import { useMood } from '@/core/store/use-mood';
import { PetScene } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { createStyles, radius, spacing } from '@/ui/theme';
import { INACTIVE_LINES, LEARNING_LINES } from './insights-lines';

interface SceneCardProps {
  speechLines: Variants<string>;
  title: string;
  message: string;
  children?: ReactNode;
}

function SceneCard({ speechLines, title, message, children }: SceneCardProps): ReactElement {
  const styles = useStyles();
  const mood = useMood();
  const today = useAppState((state) => state.moment.today);
  const time = useAppState((state) => state.moment.time);
  return (
    <Card style={styles.card}>
      <PetScene
        backdrop={mood === 'away' ? 'beach' : 'meadow'}
        time={time}
        mood={mood}
        speech={mood === 'sleeping' ? undefined : selectVariant(speechLines, getDayIndex(today))}
      />
      <View style={styles.content}>
        <View>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
        {children}
        <Button
          variant="secondary"
          label="See today’s tasks"
          onPress={() => router.navigate('/')}
        />
      </View>
    </Card>
  );
}

export function LearningCard({ totalCount }: { totalCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <SceneCard
      speechLines={LEARNING_LINES}
      title="Still learning your rhythm."
      message={`Your best hours and your week appear here after ${MIN_COMPLETION_COUNT} finished tasks. Tiny ones count.`}
    >
      <View
        accessible
        role="progressbar"
        aria-label="Tasks finished"
        aria-valuemin={0}
        aria-valuemax={MIN_COMPLETION_COUNT}
        aria-valuenow={totalCount}
        aria-valuetext={`${totalCount} of ${MIN_COMPLETION_COUNT}`}
        style={styles.progress}
      >
        <View style={styles.segments}>
          {Array.from({ length: MIN_COMPLETION_COUNT }, (_, index) => (
            <View key={index} style={[styles.segment, index < totalCount && styles.filled]} />
          ))}
        </View>
        <AppText variant="label" color="primary">
          {totalCount} of {MIN_COMPLETION_COUNT}
        </AppText>
      </View>
    </SceneCard>
  );
}

export function InactiveCard({ totalCount }: { totalCount: number }): ReactElement {
  return (
    <SceneCard
      speechLines={INACTIVE_LINES}
      title={`${formatCount(totalCount, 'task')} finished together`}
      message={`The charts follow your latest ${RECENT_DAY_COUNT} days, so the next task you finish starts a fresh picture.`}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radius.sheet },
  content: { padding: spacing.md, gap: spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  segments: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 10, borderRadius: radius.pill, backgroundColor: colors.separator },
  filled: { backgroundColor: colors.primary },
}));
