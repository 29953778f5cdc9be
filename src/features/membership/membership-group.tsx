import CreditCard from 'lucide-react-native/icons/credit-card';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { hasAccess } from '@/core/domain/access';
import { isSubscribed } from '@/core/domain/membership';
import { describeMembership } from '@/core/domain/membership-summary';
import { manageMembership } from '@/core/store/membership-actions';
import type { AppState } from '@/core/store/app-store';
import { useAppState, useAppStore } from '@/core/store/store-context';
import { ListRow } from '@/ui/components/list-row';
import { Notice } from '@/ui/components/notice';
import { RowGroup } from '@/ui/components/row-group';
import { useShowToast } from '@/ui/components/toast-context';
import { spacing, useTheme } from '@/ui/theme';
import { openPaywall } from './open-paywall';
import { useCheckout } from './use-checkout';

const MANAGE_FAILURE_MESSAGE =
  'The App Store didn’t open. You can also find Subscriptions in Settings, under your name.';

function StatusRow(): ReactElement {
  const isAsleep = useAppState(({ data, moment }) => !hasAccess(data, moment.now));
  const { title, detail } = useAppState(
    useShallow(({ data, moment, locale }: AppState) => describeMembership(data, moment, locale)),
  );
  return (
    <ListRow icon={isAsleep ? Moon : PawPrint} tone="accent" title={title} subtitle={detail} />
  );
}

/** The membership's status and controls in You. */
export function MembershipGroup(): ReactElement {
  const store = useAppStore();
  const showToast = useShowToast();
  const { colors } = useTheme();
  const isMember = useAppState(({ data, moment }) => isSubscribed(data.membership, moment.now));
  const hasHistory = useAppState(({ data }) => data.membership.status !== 'none');
  const { activeRequest, notice, restorePurchases } = useCheckout(() =>
    showToast({ message: 'Your membership is restored.' }),
  );

  function openSubscriptionSheet(): void {
    manageMembership(store).catch(() => showToast({ message: MANAGE_FAILURE_MESSAGE }));
  }

  return (
    <View style={styles.section}>
      <RowGroup title="Membership">
        <StatusRow />
        {isMember ? null : <ListRow icon={Sparkles} title="See plans" onPress={openPaywall} />}
        {hasHistory ? (
          <ListRow icon={CreditCard} title="Manage subscription" onPress={openSubscriptionSheet} />
        ) : null}
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          hasChevron={false}
          isDisabled={activeRequest !== undefined}
          trailing={activeRequest ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
          onPress={restorePurchases}
        />
      </RowGroup>
      {notice ? <Notice {...notice} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
