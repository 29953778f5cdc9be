import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { saveNow } from '@/core/store/persistence';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Icon } from '@/ui/components/icon';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { createStyles, MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';

const TITLE = 'Changes aren’t saved yet';

/** Shows a banner above every screen while writes fail. The screens move down to make room. */
export function WriteFailureBanner({ children }: { children: ReactElement }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const isWriteFailing = useAppState((state) => state.isWriteFailing);
  useAnnouncement(isWriteFailing ? TITLE : undefined);
  return (
    <View style={styles.root}>
      {isWriteFailing ? (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top + spacing.xs }]}>
          <Icon icon={TriangleAlert} color="destructive" />
          <View style={styles.root}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {TITLE}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              Free up some storage, and keep the app open until they are.
            </AppText>
          </View>
          <Button isCompact label="Retry" onPress={() => void saveNow(store)} />
        </View>
      ) : null}
      <SafeAreaInsetsContext value={isWriteFailing ? { ...insets, top: spacing.xs } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1 },
  banner: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.destructiveContainer,
  },
}));
