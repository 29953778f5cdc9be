import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/app-text';
import { IconButton } from '../components/icon-button';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../theme';
import { goBack } from './go-back';

interface StackHeaderProps {
  title: string;
  onBack?: () => void;
  /** One icon button at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, onBack = goBack, children }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
});
