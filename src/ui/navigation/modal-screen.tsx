import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen } from '../components/screen';
import { ToastHost } from '../components/toast-host';

/**
 * The root of a native modal. A modal is a separate view controller above the root view, so it
 * needs its own insets, gesture root, sheet portal and toast host.
 */
export function ModalScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <BottomSheetModalProvider>
          <Screen>{children}</Screen>
        </BottomSheetModalProvider>
        <ToastHost />
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
