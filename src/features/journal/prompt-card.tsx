import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppState } from '@/core/store/store-context';
import { PetFace } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { PressableScale } from '@/ui/motion';
import { createStyles, radius, spacing } from '@/ui/theme';
import { useDailyPrompt } from './use-daily-prompt';
import { useIllustrationMood } from './use-illustration-mood';

const FACE_SIZE = 52;

/** The pet's question of the day. A sleeping pet asks nothing. */
export function PromptCard({ onPress }: { onPress: () => void }): ReactElement | null {
  const styles = useStyles();
  const petName = useAppState((state) => state.data.pet.name);
  const mood = useIllustrationMood();
  const prompt = useDailyPrompt();
  if (mood === 'sleeping') return null;
  return (
    <PressableScale
      aria-label={`${petName} asks: ${prompt}`}
      accessibilityHint="Starts a new entry"
      onPress={() => onPress()}
      style={styles.card}
    >
      <PetFace size={FACE_SIZE} mood={mood} />
      <View style={styles.text}>
        <AppText variant="eyebrow" color="primary">
          {petName} asks
        </AppText>
        <AppText variant="bodyMedium">{prompt}</AppText>
      </View>
      <Icon icon={PenLine} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, gap: 2 },
}));
