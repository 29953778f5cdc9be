import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './app-text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge, such as a count. */
  detail?: string;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, detail, children }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    // With enlarged text, the detail and the control move to their own line.
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
