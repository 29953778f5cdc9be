import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { WriteFailureBanner } from '@/features/backup';
import { NotificationRouter } from '@/features/notifications';
import { ToastHost } from '@/ui/components/toast-host';
import { NavigationTheme } from '@/ui/navigation/navigation-theme';

/** A screen opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL = { presentation: 'modal' } as const;

export default function RootLayout(): ReactElement {
  return (
    <NavigationTheme>
      <BottomSheetModalProvider>
        <WriteFailureBanner>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="task/new" options={MODAL} />
            <Stack.Screen name="task/[id]" options={MODAL} />
          </Stack>
        </WriteFailureBanner>
      </BottomSheetModalProvider>
      <ToastHost />
      <NotificationRouter />
    </NavigationTheme>
  );
}
