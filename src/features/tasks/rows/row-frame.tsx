import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, radius, spacing } from '@/ui/theme';
import type { RowPosition } from './task-items';

/** One row's slice of a card. A virtualized list cannot wrap its rows in a single `Card`. */
export function RowFrame({
  isFirst,
  isLast,
  children,
}: Partial<RowPosition> & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    marginHorizontal: spacing.screen,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
