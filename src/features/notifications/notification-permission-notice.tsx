import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { requestNotificationPermission } from '@/core/store/notification-actions';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { Notice } from '@/ui/components/notice';
import { useShowToast } from '@/ui/components/toast-context';

/** Explains how to allow notifications. Renders nothing once they are allowed. */
export function NotificationPermissionNotice(): ReactElement | null {
  const store = useAppStore();
  const showToast = useShowToast();
  const permission = useAppState((state) => state.notificationPermission);
  const petName = useAppState((state) => state.data.pet.name);

  function showFailure(): void {
    showToast({ message: 'That didn’t open. You can allow notifications in the Settings app.' });
  }

  if (permission === 'granted') return null;
  if (permission === 'undetermined') {
    return (
      <Notice
        icon={BellRing}
        title="Allow notifications"
        message={`${petName} needs your OK to bring you reminders and notes.`}
      >
        <Button
          isCompact
          label="Turn on"
          onPress={() => requestNotificationPermission(store).catch(showFailure)}
        />
      </Notice>
    );
  }
  return (
    <Notice
      icon={BellOff}
      title="Notifications are off"
      message={`Reminders and notes from ${petName} can’t reach you until you allow them in Settings.`}
    >
      <Button
        isCompact
        label="Open Settings"
        onPress={() => store.services.systemSettings.open().catch(showFailure)}
      />
    </Notice>
  );
}
