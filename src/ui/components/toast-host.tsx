import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FadeIn, PressableScale } from '../motion';
import { useTabBarClearance } from '../navigation/tab-bar-metrics';
import { createStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './app-text';
import { Deferred } from './deferred';
import { MIN_TOAST_HEIGHT, useToastStore } from './toast-context';

/** Beyond this scale, long words no longer fit between the icon and the action on a small phone. */
const MAX_TOAST_FONT_SCALE = 1.5;

/** Shows the current toast. A native modal covers the root host, so each modal mounts its own. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const store = useToastStore();
  const hostId = useId();
  const bottomInset = useSafeAreaInsets().bottom;
  const footerHeight = useStore(store, (state) => state.footers.at(-1)?.height ?? 0);
  const bottom = Math.max(useTabBarClearance(), footerHeight + spacing.xs);
  // A footer rises with the keyboard, which then covers its bottom inset.
  const keyboardGap = Math.max(spacing.sm, footerHeight - bottomInset + spacing.xs);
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

  const content = toast ? (
    <FadeIn
      key={toastCount}
      role="status"
      onLayout={(event) => store.setState({ toastHeight: event.nativeEvent.layout.height })}
      style={styles.toast}
    >
      {toast.leading ? <View aria-hidden>{toast.leading}</View> : null}
      <AppText
        variant="bodyMedium"
        color="onInverseSurface"
        maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
        style={styles.message}
      >
        {toast.message}
      </AppText>
      {toast.action ? (
        <PressableScale onPress={runAction} style={styles.action}>
          <AppText
            variant="button"
            color="inversePrimary"
            maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
          >
            {toast.action.label}
          </AppText>
        </PressableScale>
      ) : null}
    </FadeIn>
  ) : null;

  return (
    <KeyboardStickyView offset={{ opened: bottom - keyboardGap }} style={[styles.host, { bottom }]}>
      {toast?.isDeferred ? <Deferred key={toastCount}>{content}</Deferred> : content}
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    minHeight: MIN_TOAST_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
