import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  FEEDBACK_CATEGORIES,
  FEEDBACK_CATEGORY_LABELS,
  type FeedbackCategory,
} from '@/core/domain/feedback-draft';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { playHaptic, PressableScale } from '@/ui/motion';
import { createStyles, radius, spacing } from '@/ui/theme';
import { CATEGORY_DETAILS } from './category-details';

interface CategoryPickerProps {
  value: FeedbackCategory;
  onChange: (category: FeedbackCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  const styles = useStyles();

  function selectCategory(category: FeedbackCategory): void {
    playHaptic('selection');
    onChange(category);
  }

  return (
    <View role="radiogroup" aria-label="Category" style={styles.row}>
      {FEEDBACK_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <PressableScale
            key={category}
            role="radio"
            aria-label={FEEDBACK_CATEGORY_LABELS[category]}
            aria-checked={isSelected}
            onPress={() => selectCategory(category)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Icon
              icon={CATEGORY_DETAILS[category].icon}
              size={24}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <AppText variant="label" color={isSelected ? 'primary' : 'textPrimary'}>
              {FEEDBACK_CATEGORY_LABELS[category]}
            </AppText>
            {isSelected ? (
              <View style={styles.badge}>
                <Icon icon={Check} size={11} strokeWidth={3.5} color="onPrimary" />
              </View>
            ) : null}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  card: {
    flex: 1,
    paddingVertical: spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
