import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarClearance } from '../navigation/tab-bar-metrics';
import { spacing } from '../theme';
import { ScreenFooter } from './screen-footer';

interface ScrollContentProps {
  children: ReactNode;
  /** Buttons fixed to the bottom edge, which stay above the keyboard. */
  footer?: ReactNode;
  /** Leaves room for the floating tab bar. */
  isInTab?: boolean;
  /** Centers content that is shorter than the screen. */
  isCentered?: boolean;
}

/** The scrolling body of a screen, with the screen margin. It keeps the focused field visible. */
export function ScrollContent({
  children,
  footer,
  isInTab,
  isCentered,
}: ScrollContentProps): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  const tabBarClearance = useTabBarClearance();
  const [footerHeight, setFooterHeight] = useState(0);
  const edgeClearance = isInTab ? tabBarClearance : bottomInset;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scroll}
        contentContainerStyle={styles.container}
      >
        <View
          style={[
            styles.content,
            isCentered && styles.centered,
            { paddingBottom: spacing.md + (footer ? 0 : edgeClearance) },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, gap: spacing.lg },
  centered: { justifyContent: 'center' },
});
