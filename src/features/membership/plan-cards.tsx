import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSavingPercent, type Offer } from '@/core/domain/offer';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { playHaptic, PressableScale } from '@/ui/motion';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/theme';
import { formatTrial, PLAN_NAMES } from './offer-text';

const CARD_HEIGHT = 102;
const INDICATOR_SIZE = 22;

interface PlanCardProps {
  offer: Offer;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function PlanCard({
  offer,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanCardProps): ReactElement {
  const styles = useStyles();
  const { period, displayPrice, trial } = offer;
  const trialText = trial && formatTrial(trial);
  const savingText = savingPercent > 0 ? `Save ${savingPercent}%` : undefined;
  const labelParts = [PLAN_NAMES[period], `${displayPrice} a ${period}`, trialText, savingText];
  return (
    <PressableScale
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {savingText ? (
        <View style={styles.badge}>
          <AppText variant="micro" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {savingText}
          </AppText>
        </View>
      ) : null}
      <View style={styles.titleRow}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.name}>
          {PLAN_NAMES[period]}
        </AppText>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          {isSelected ? <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" /> : null}
        </View>
      </View>
      <AppText
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {displayPrice}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {trialText ? `a ${period} · ${trialText}` : `a ${period}`}
      </AppText>
    </PressableScale>
  );
}

interface PlanCardsProps {
  offers: Offer[];
  selectedOffer: Offer;
  /** Prevents a change of plan. */
  isDisabled: boolean;
  onSelect: (offer: Offer) => void;
}

export function PlanCards({
  offers,
  selectedOffer,
  isDisabled,
  onSelect,
}: PlanCardsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.row}>
      {offers.map((offer) => (
        <PlanCard
          key={offer.productId}
          offer={offer}
          savingPercent={getSavingPercent(offer, offers)}
          isSelected={offer === selectedOffer}
          isDisabled={isDisabled && offer !== selectedOffer}
          onPress={() => {
            playHaptic('selection');
            onSelect(offer);
          }}
        />
      ))}
    </View>
  );
}

/** The outline of the two cards, so that nothing moves when the prices arrive. */
export function PlanCardsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Object.keys(PLAN_NAMES).map((period) => (
        <View key={period} style={[styles.card, styles.skeletonCard]}>
          <View style={[styles.bar, { width: '40%', height: 12 }]} />
          <View style={[styles.bar, { width: '70%', height: 24 }]} />
          <View style={[styles.bar, { width: '55%', height: 10 }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingTop: spacing.xxs, flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    minHeight: CARD_HEIGHT,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -11,
    left: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
  skeletonCard: { justifyContent: 'space-around' },
  bar: { borderRadius: radius.pill, backgroundColor: colors.inputBackground },
}));
