import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/ui/theme';

interface WelcomeLayoutProps {
  children: ReactNode;
  button: ReactNode;
}

/** Shrinks above the keyboard. `ScrollContent` would scroll the pet out of view instead. */
export function WelcomeLayout({ children, button }: WelcomeLayoutProps): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomInset + spacing.sm }]}>{button}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    gap: spacing.md,
  },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
