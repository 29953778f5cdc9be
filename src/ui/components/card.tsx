import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyles, radius, spacing } from '../theme';

export function Card({
  isPadded,
  style,
  ...props
}: ViewProps & { isPadded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md },
}));
