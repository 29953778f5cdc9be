import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { IconButton } from '@/ui/components/icon-button';
import { useUnreadLabel } from './use-unread-label';

/** The header button that opens the archive, with a mark while a letter is unread. */
export function LettersButton(): ReactElement {
  return (
    <IconButton
      icon={Mail}
      label="Letters"
      badgeLabel={useUnreadLabel()}
      onPress={() => router.navigate('/letters')}
    />
  );
}
