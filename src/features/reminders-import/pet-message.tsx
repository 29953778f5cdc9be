import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMood } from '@/core/store/use-mood';
import { DataHero } from '@/features/backup';
import type { IconComponent } from '@/ui/components/icon';
import { ScrollContent } from '@/ui/components/scroll-content';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { spacing } from '@/ui/theme';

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
  const mood = useMood();
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollContent isCentered footer={footer}>
      <DataHero mood={mood} icon={icon} title={title} message={message} />
      {children ? <View style={styles.progress}>{children}</View> : null}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'center', minWidth: 220, gap: spacing.xs },
});
