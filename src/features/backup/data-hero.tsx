import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Mood } from '@/core/domain/mood';
import { Pet } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { FadeIn } from '@/ui/motion';
import { createStyles, radius, spacing } from '@/ui/theme';

const DISC_SIZE = 132;
const PET_SIZE = 116;
const BADGE_SIZE = 46;

interface DataHeroProps {
  mood: Mood;
  icon: IconComponent;
  title: string;
  message: string;
}

/** The pet with a badge, above a title and a message. It needs neither the store nor a navigator. */
export function DataHero({ mood, icon, title, message }: DataHeroProps): ReactElement {
  const styles = useStyles();
  return (
    <FadeIn style={styles.hero}>
      <View style={styles.disc}>
        <Pet mood={mood} size={PET_SIZE} />
        <View style={styles.badge}>
          <Icon icon={icon} size={20} color="onPrimary" />
        </View>
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { alignItems: 'center', gap: spacing.xxs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  badge: {
    position: 'absolute',
    left: -spacing.sm,
    bottom: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  message: { maxWidth: 320 },
}));
