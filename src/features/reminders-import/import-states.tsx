import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { useTheme } from '@/ui/theme';
import { PetMessage } from './pet-message';

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <PetMessage icon={Search} title="Finding your lists" message="This only takes a moment.">
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
    </PetMessage>
  );
}

export function DeniedState(): ReactElement {
  const { systemSettings } = useAppStore().services;
  return (
    <PetMessage
      icon={Lock}
      title="Reminders access is off"
      message="To import, turn on Reminders for Pet Do List in Settings, then come back. Your lists are only read, never changed."
      footer={
        <Button label="Open Settings" icon={Settings} onPress={() => void systemSettings.open()} />
      }
    />
  );
}

export function NoListsState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <PetMessage
      icon={Inbox}
      title="No lists in Reminders"
      message="If your lists are in iCloud, open the Reminders app once so they can sync, then look again."
      footer={<Button label="Look again" icon={RotateCw} onPress={onRetry} />}
    />
  );
}

export function FailedState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <PetMessage
      icon={CloudAlert}
      title="Reminders couldn’t be read"
      message="Nothing was imported, and your tasks are just as they were. It may be syncing, so try again in a moment."
      footer={<Button label="Try again" icon={RotateCw} onPress={onRetry} />}
    />
  );
}
