import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { StorageNotice } from '@/features/backup';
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
  return (
    <View onLayout={onLayout} style={styles.section}>
      <HomeHeader />
      <StorageNotice />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.screen, gap: spacing.sm },
});
