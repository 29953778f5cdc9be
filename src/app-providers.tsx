import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@/core/services/services';
import { StoreContext } from '@/core/store/store-context';
import { LoadFailureScreen, useStoreLoader } from '@/features/launch';
import { ToastProvider } from '@/ui/components/toast-context';
import { FONT_ASSETS, ThemeProvider } from '@/ui/theme';

/** Renders nothing, and so keeps the splash screen, until the fonts and the stored data are loaded. */
export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const load = useStoreLoader(services);
  const isReady = (areFontsLoaded || fontError !== null) && load.status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            {load.status === 'failed' ? (
              <LoadFailureScreen error={load.error} onRetry={load.retry} />
            ) : (
              <StoreContext value={load.store}>
                <ToastProvider>{children}</ToastProvider>
              </StoreContext>
            )}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
