import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { isWelcomeDone } from '@/core/domain/settings';
import { useAppState } from '@/core/store/store-context';
import { WriteFailureBanner } from '@/features/backup';
import { PaywallRouter } from '@/features/membership';
import { NotificationRouter } from '@/features/notifications';
import { ToastHost } from '@/ui/components/toast-host';
import { NavigationTheme } from '@/ui/navigation/navigation-theme';

export { ErrorBoundary } from '@/features/error';

/** A screen opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL = { presentation: 'modal' } as const;

export default function RootLayout(): ReactElement {
  const isSetUp = useAppState((state) => isWelcomeDone(state.data.settings));
  return (
    <NavigationTheme>
      <BottomSheetModalProvider>
        <WriteFailureBanner>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSetUp}>
              <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
              <Stack.Screen name="task/new" options={MODAL} />
              <Stack.Screen name="task/[id]" options={MODAL} />
              <Stack.Screen name="entry/new" options={MODAL} />
              <Stack.Screen name="entry/[id]" options={MODAL} />
              <Stack.Screen
                name="photo"
                options={{ presentation: 'fullScreenModal', animation: 'fade' }}
              />
              <Stack.Screen name="paywall" options={MODAL} />
              <Stack.Screen name="lists" />
              <Stack.Screen name="vacation" />
              <Stack.Screen name="feedback" />
              <Stack.Screen name="reminders-import" />
              <Stack.Screen name="privacy" />
              <Stack.Screen name="export" />
              <Stack.Screen name="delete-data" />
              <Stack.Screen name="letters/index" />
              <Stack.Screen name="letters/[id]" />
            </Stack.Protected>
            <Stack.Protected guard={!isSetUp}>
              <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
            </Stack.Protected>
          </Stack>
        </WriteFailureBanner>
      </BottomSheetModalProvider>
      <ToastHost />
      <NotificationRouter />
      <PaywallRouter />
    </NavigationTheme>
  );
}
