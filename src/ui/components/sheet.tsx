import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createStyles, radius, spacing } from '../theme';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** Called when the user dismisses the sheet. The caller must then unmount it. */
  onClose: () => void;
  /** Set to false when the content has its own vertical gesture, such as a picker wheel. */
  isContentDraggable?: boolean;
  /** Called when the opening animation ends. Focus a field here: `autoFocus` displaces the sheet. */
  onOpen?: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle are VoiceOver sliders that adjust nothing.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

interface SheetContentProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  presence: StoreApi<{ isOpen: boolean }>;
}

/** The portal keeps this on screen during the closing animation, when it must ignore a second tap. */
function SheetContent({ title, onClose, presence, children }: SheetContentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOpen } = useStore(presence);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[
        styles.content,
        !isOpen && styles.closing,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );
}

/**
 * A draggable sheet that is open while it is mounted. Its content renders in a portal outside the
 * navigator, so it must use `router` and not navigation hooks. The portal renders new props one
 * effect late, so a controlled input must hold its state inside the content.
 */
export function Sheet({
  onOpen,
  onClose,
  isContentDraggable = true,
  ...contentProps
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const hasOpenedRef = useRef(false);
  const [presence] = useState(() => createStore(() => ({ isOpen: true })));
  // The library keeps the callback that it had when the closing animation began.
  const onCloseRef = useRef(onClose);

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    presence.setState({ isOpen: true });
    Keyboard.dismiss();
    sheetRef.current?.present();
    return () => presence.setState({ isOpen: false });
  }, [presence]);

  function requestClose(): void {
    // The library also reports the closing animation that follows an unmount.
    if (presence.getState().isOpen) onCloseRef.current();
  }

  function handleIndexChange(index: number): void {
    if (index < 0 || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    onOpen?.();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      onChange={handleIndexChange}
      onDismiss={requestClose}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent {...contentProps} onClose={requestClose} presence={presence} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderRadius: radius.sheet,
    // In the dark theme, the scrim alone does not separate the sheet from the screen.
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
  handle: {
    alignSelf: 'center',
    marginVertical: 10,
    height: 4,
    borderRadius: radius.pill,
    width: 36,
    backgroundColor: colors.controlBorder,
    opacity: 0.5,
  },
  content: { paddingHorizontal: spacing.screen, gap: spacing.md },
  closing: { pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
