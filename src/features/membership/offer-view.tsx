import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasAccess, INTRO_ACCESS_DAYS } from '@/core/domain/access';
import { describeMembership } from '@/core/domain/membership-summary';
import type { Offer } from '@/core/domain/offer';
import { isWelcomeDone } from '@/core/domain/settings';
import type { AppState } from '@/core/store/app-store';
import { useAppState } from '@/core/store/store-context';
import type { PetResponse } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Notice } from '@/ui/components/notice';
import { MAX_COMPACT_FONT_SCALE } from '@/ui/theme';
import { BenefitList } from './benefit-list';
import { describeBilling, getPurchaseLabel, RENEWAL_TERMS } from './offer-text';
import { UNREACHABLE_NOTICE } from './outcome-notices';
import { PaywallLayout } from './paywall-layout';
import { ASLEEP_LINE, AWAKE_LINE } from './paywall-lines';
import { PaywallLinks } from './paywall-links';
import { PlanCards, PlanCardsSkeleton } from './plan-cards';
import { useCheckout } from './use-checkout';
import { useOffers } from './use-offers';

const ASLEEP_PET: PetResponse = { mood: 'sleeping', speech: ASLEEP_LINE };
const AWAKE_PET: PetResponse = { mood: 'happy', speech: AWAKE_LINE };

/** What happens if the user does not join. */
function selectMessage({ data, moment, locale }: AppState): string {
  if (isWelcomeDone(data.settings)) {
    return hasAccess(data, moment.now)
      ? describeMembership(data, moment, locale).detail
      : 'Adding and editing need a membership. Everything you made is kept.';
  }
  return data.membership.status === 'none'
    ? `Join now, or choose Later and use everything free for ${INTRO_ACCESS_DAYS} days.`
    : 'Your earlier membership has ended. Join again to add and edit tasks.';
}

/** With no offer it is blank and keeps its height, so that nothing moves when the prices arrive. */
function BillingTerms({ offer }: { offer?: Offer }): ReactElement {
  return (
    <View aria-hidden={!offer} style={!offer && styles.invisible}>
      <AppText variant="label" isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {offer ? describeBilling(offer) : '\u00A0'}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {RENEWAL_TERMS}
      </AppText>
    </View>
  );
}

/** The Paywall for a user with no subscription. A notice takes the space of the benefits. */
export function OfferView({ petName }: { petName: string }): ReactElement {
  const isAsleep = useAppState(({ data, moment }) => !hasAccess(data, moment.now));
  const message = useAppState(selectMessage);
  const { offers, reloadOffers } = useOffers();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string>();
  const offer = offers?.find(({ productId }) => productId === selectedId) ?? offers?.[0];

  const footer = (
    <>
      <BillingTerms offer={offer} />
      <View>
        {offer ? (
          <Button
            label={getPurchaseLabel(offer)}
            isLoading={checkout.activeRequest === 'purchase'}
            isDisabled={checkout.activeRequest === 'restore'}
            onPress={() => checkout.purchaseOffer(offer.productId)}
          />
        ) : (
          <Button
            label={offers ? 'Try again' : 'Loading plans'}
            isLoading={!offers}
            onPress={reloadOffers}
          />
        )}
        <PaywallLinks checkout={checkout} />
      </View>
    </>
  );

  return (
    <PaywallLayout
      pet={isAsleep ? ASLEEP_PET : AWAKE_PET}
      title={isAsleep ? `Wake up ${petName}` : 'Keep going together'}
      message={message}
      footer={footer}
    >
      {checkout.notice ? null : <BenefitList />}
      {offers ? null : <PlanCardsSkeleton />}
      {offers && !offer ? <Notice {...UNREACHABLE_NOTICE} title="Plans aren’t available" /> : null}
      {offers && offer ? (
        <PlanCards
          offers={offers}
          selectedOffer={offer}
          isDisabled={checkout.activeRequest !== undefined}
          onSelect={({ productId }) => setSelectedId(productId)}
        />
      ) : null}
      {checkout.notice ? <Notice {...checkout.notice} /> : null}
    </PaywallLayout>
  );
}

const styles = StyleSheet.create({ invisible: { opacity: 0 } });
