import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pet } from '@/features/pet';
import { EmptyState } from '@/ui/components/empty-state';
import { ScrollContent } from '@/ui/components/scroll-content';
import { createStyles, radius, spacing } from '@/ui/theme';
import { useAnnouncement } from './use-announcement';
import { usePetMood } from './use-pet-mood';

const PET_SIZE = 168;

interface PetMessageProps {
  title: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A whole step that consists of the pet and a centered message. */
export function PetMessage({ title, message, footer, children }: PetMessageProps): ReactElement {
  const styles = useStyles();
  const mood = usePetMood();
  useAnnouncement(`${title}. ${message}`);
  const illustration = (
    <View style={styles.backdrop}>
      <Pet mood={mood} size={PET_SIZE} />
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
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
