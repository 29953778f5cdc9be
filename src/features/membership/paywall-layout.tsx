import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState } from '@/core/store/store-context';
import { PetStage, type PetResponse } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';

/** From this window height, wider gaps still leave `PetStage` enough height for its scene. */
const MIN_TALL_WINDOW_HEIGHT = 940;

interface PaywallLayoutProps {
  pet: PetResponse;
  title: string;
  message: string;
  children?: ReactNode;
  /** At the bottom edge while the content fits. It scrolls too, since large text makes it tall. */
  footer: ReactNode;
}

export function PaywallLayout(props: PaywallLayoutProps): ReactElement {
  const time = useAppState((state) => state.moment.time);
  const bottomInset = useSafeAreaInsets().bottom;
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
      <View style={[styles.content, isTall && styles.tallContent]}>
        <PetStage response={props.pet} skyTime={time} />
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="title"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {props.title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {props.message}
          </AppText>
        </View>
        {props.children}
      </View>
      <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.xs) }]}>
        {props.footer}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
  tallContent: { gap: spacing.lg },
  text: { gap: spacing.xxs },
  footer: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen, gap: spacing.xs },
});
