import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeMembership } from '@/core/domain/membership-summary';
import { useAppState } from '@/core/store/store-context';
import type { PetReaction } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { playHaptic } from '@/ui/motion';
import { spacing } from '@/ui/theme';
import { PaywallLayout } from './paywall-layout';
import { MEMBER_LINE, WAKE_UP_LINE } from './paywall-lines';

const REACTION: PetReaction = { id: 'member', kind: 'greeting' };

interface MemberViewProps {
  petName: string;
  wasAsleep: boolean;
  onContinue: () => void;
}

/** The Paywall for a subscriber: after a purchase, a restore or an approval, or from the start. */
export function MemberView({ petName, wasAsleep, onContinue }: MemberViewProps): ReactElement {
  const isTrial = useAppState(({ data }) => data.membership.status === 'trial');
  const detail = useAppState(
    ({ data, moment, locale }) => describeMembership(data, moment, locale).detail,
  );
  const title = wasAsleep ? `${petName} is awake` : 'You’re all set';
  const message = `Your ${isTrial ? 'free trial' : 'membership'} is on. Thank you!\n${detail}`;

  useAnnouncement(title);
  useEffect(() => {
    playHaptic('success');
  }, []);

  return (
    <PaywallLayout
      pet={{ mood: 'glowing', speech: wasAsleep ? WAKE_UP_LINE : MEMBER_LINE, reaction: REACTION }}
      title={title}
      message={message}
      footer={<Button label="Continue" onPress={onContinue} style={styles.button} />}
    />
  );
}

const styles = StyleSheet.create({ button: { marginBottom: spacing.sm } });
