import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayIndex, selectVariant, type Variants } from '@/core/domain/variants';
import { useAppState } from '@/core/store/store-context';
import { useMood } from '@/core/store/use-mood';
import { PetScene, type PetReaction } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { FadeIn } from '@/ui/motion';
import { radius, spacing } from '@/ui/theme';

interface SceneCardProps {
  speechLines: Variants<string>;
  reaction?: PetReaction;
  title: string;
  subtitle: string;
  /** Placed under the subtitle, with no padding. */
  children?: ReactNode;
}

/** The pet's scene above a title and a subtitle. A sleeping pet says nothing. */
export function SceneCard(props: SceneCardProps): ReactElement {
  const { speechLines, reaction, title, subtitle, children } = props;
  const mood = useMood();
  const today = useAppState((state) => state.moment.today);
  const time = useAppState((state) => state.moment.time);
  return (
    <FadeIn>
      <Card style={styles.card}>
        <PetScene
          backdrop={mood === 'away' ? 'beach' : 'meadow'}
          time={time}
          mood={mood}
          speech={mood === 'sleeping' ? undefined : selectVariant(speechLines, getDayIndex(today))}
          reaction={reaction}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {children}
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
