import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../theme';
import { AppText } from './app-text';

interface PageHeaderProps {
  eyebrow: string;
  title: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

/** The header of a tab: an eyebrow over a large title. */
export function PageHeader({ eyebrow, title, children }: PageHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText
          variant="eyebrow"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {eyebrow}
        </AppText>
        <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, gap: 2 },
});
