import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasAccess } from '@/core/domain/access';
import { isSubscribed } from '@/core/domain/membership';
import { useAppState } from '@/core/store/store-context';
import { AppText } from '@/ui/components/app-text';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/ui/theme';
import { MemberView } from './member-view';
import { OfferView } from './offer-view';

interface PaywallProps {
  petName: string;
  /** The control in the header that leaves without joining. A subscriber does not see it. */
  dismissControl: ReactNode;
  /** Called when a subscriber leaves the confirmation. */
  onContinue: () => void;
}

/** The membership offer, as the modal and the welcome flow both show it. */
export function Paywall({ petName, dismissControl, onContinue }: PaywallProps): ReactElement {
  const isMember = useAppState(({ data, moment }) => isSubscribed(data.membership, moment.now));
  const isAsleep = useAppState(({ data, moment }) => !hasAccess(data, moment.now));
  const [wasAsleep] = useState(isAsleep);
  return (
    <>
      <View style={styles.header}>
        <AppText
          variant="eyebrow"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          Pet Do List membership
        </AppText>
        {isMember ? null : dismissControl}
      </View>
      {isMember ? (
        <MemberView petName={petName} wasAsleep={wasAsleep} onContinue={onContinue} />
      ) : (
        <OfferView petName={petName} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1 },
});
