import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useAppState } from '@/core/store/store-context';
import { Card } from '@/ui/components/card';
import { ColorDot } from '@/ui/components/color-dot';
import { ListRow } from '@/ui/components/list-row';
import { useTheme } from '@/ui/theme';
import { useUnreadLabel } from './use-unread-label';

/** A card that opens the archive, with a mark while a letter is unread. */
export function LettersRow(): ReactElement {
  const { colors } = useTheme();
  const petName = useAppState((state) => state.data.pet.name);
  const unreadLabel = useUnreadLabel();
  return (
    <Card>
      <ListRow
        title="Letters"
        subtitle={`${unreadLabel ?? 'Every Sunday evening,'} from ${petName}`}
        icon={unreadLabel ? Mail : MailOpen}
        tone={unreadLabel ? 'accent' : 'primary'}
        trailing={unreadLabel ? <ColorDot color={colors.highlight} size={11} /> : null}
        onPress={() => router.navigate('/letters')}
      />
    </Card>
  );
}
