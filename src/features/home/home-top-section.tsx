import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useMood } from '@/core/store/use-mood';
import { StorageNotice } from '@/features/backup';
import { SleepingCard } from '@/features/membership';
import { PetCard } from '@/features/pet';
import { AwayCard } from '@/features/vacation';
import { WhatsNewCard } from '@/features/whats-new';
import { spacing } from '@/ui/theme';
import { HomeHeader } from './home-header';

interface HomeTopSectionProps extends Pick<ViewProps, 'onLayout'> {
  /** False once the section has scrolled away, which stops the pet's animation. */
  isVisible: boolean;
}

/** Everything above the tasks. */
export const HomeTopSection = memo(function HomeTopSection({
  isVisible,
  onLayout,
}: HomeTopSectionProps): ReactElement {
  const mood = useMood();
  const isAsleep = mood === 'sleeping';
  const isAway = mood === 'away';
  return (
    <View onLayout={onLayout} style={styles.section}>
      <HomeHeader />
      <StorageNotice />
      <WhatsNewCard />
      {isAsleep ? <SleepingCard isVisible={isVisible} /> : null}
      {isAway ? <AwayCard isVisible={isVisible} /> : null}
      {isAsleep || isAway ? null : <PetCard isVisible={isVisible} />}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.screen, gap: spacing.sm },
});
