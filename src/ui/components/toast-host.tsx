import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { FadeIn, PressableScale } from '../motion';
import { useTabBarClearance } from '../navigation/tab-bar-metrics';
import { createStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './app-text';
import { useToastStore } from './toast-context';

/** Shows the current toast. A native modal covers the root host, so each modal mounts its own. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const store = useToastStore();
  const hostId = useId();
  const bottom = useTabBarClearance();
  const toast = useStore(store, (state) =>
    state.hostIds.at(-1) === hostId ? state.toast : undefined,
  );
  const toastCount = useStore(store, (state) => state.toastCount);

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  function runAction(): void {
    store.getState().hideToast();
    toast?.action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom - spacing.sm }} style={[styles.host, { bottom }]}>
      {toast ? (
        <FadeIn key={toastCount} role="status" style={styles.toast}>
          {toast.leading ? <View aria-hidden>{toast.leading}</View> : null}
          <AppText
            variant="bodyMedium"
            color="onInverseSurface"
            numberOfLines={3}
            style={styles.message}
          >
            {toast.message}
          </AppText>
          {toast.action ? (
            <PressableScale onPress={runAction} style={styles.action}>
              <AppText variant="button" color="inversePrimary">
                {toast.action.label}
              </AppText>
            </PressableScale>
          ) : null}
        </FadeIn>
      ) : null}
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
