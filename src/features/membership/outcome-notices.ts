import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PurchaseOutcome, RestoreOutcome } from '@/core/store/membership-actions';
import type { IconComponent } from '@/ui/components/icon';
import type { Tone } from '@/ui/components/icon-tile';

export interface OutcomeNotice {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

export const UNREACHABLE_NOTICE: OutcomeNotice = {
  icon: WifiOff,
  tone: 'destructive',
  title: 'Can’t reach the App Store',
  message: 'Check your connection and try again. Nothing has changed.',
};

/** A success has no notice, because the screen itself changes. */
export const PURCHASE_NOTICES: Record<PurchaseOutcome, OutcomeNotice | undefined> = {
  purchased: undefined,
  pending: {
    icon: Hourglass,
    tone: 'accent',
    title: 'Waiting for approval',
    message: 'Your membership starts once it’s approved. There’s no need to wait here.',
  },
  cancelled: {
    icon: Info,
    tone: 'primary',
    title: 'Purchase canceled',
    message: 'You weren’t charged, and nothing has changed.',
  },
  declined: {
    icon: CircleAlert,
    tone: 'destructive',
    title: 'That didn’t go through',
    message: 'Check your payment method in Settings and try again. Nothing has changed.',
  },
  unreachable: UNREACHABLE_NOTICE,
};

export const RESTORE_NOTICES: Record<RestoreOutcome, OutcomeNotice | undefined> = {
  restored: undefined,
  notFound: {
    icon: Info,
    tone: 'accent',
    title: 'Nothing to restore',
    message: 'This Apple Account has no active membership. Is it the one you joined with?',
  },
  // `AppStore.sync` also reports a missing connection as a cancellation.
  cancelled: {
    icon: Info,
    tone: 'primary',
    title: 'Restore didn’t finish',
    message: 'To try again, stay online and sign in when the App Store asks.',
  },
  unreachable: UNREACHABLE_NOTICE,
};
