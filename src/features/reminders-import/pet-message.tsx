import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMood } from '@/core/store/use-mood';
import { Pet } from '@/features/pet';
import { EmptyState } from '@/ui/components/empty-state';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { ScrollContent } from '@/ui/components/scroll-content';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { createStyles, radius, spacing } from '@/ui/theme';

const PET_SIZE = 168;

interface PetMessageProps {
  /** Shown as a badge beside the pet. */
  icon: IconComponent;
  title: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A whole step that consists of the pet and a centered message. */
export function PetMessage(props: PetMessageProps): ReactElement {
  const { icon, title, message, footer, children } = props;
  const styles = useStyles();
  const mood = useMood();
  useAnnouncement(`${title}. ${message}`);
  const illustration = (
    <View style={styles.backdrop}>
      <Pet mood={mood} size={PET_SIZE} />
      <View style={styles.badge}>
        <Icon icon={icon} size={24} color="accent" />
      </View>
    </View>
  );
  return (
    <ScrollContent isCentered footer={footer}>
      <EmptyState illustration={illustration} title={title} message={message}>
        {children}
      </EmptyState>
    </ScrollContent>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
    backgroundColor: colors.accentContainer,
  },
}));
