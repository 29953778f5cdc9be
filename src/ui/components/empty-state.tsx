import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeIn } from '../motion';
import { spacing } from '../theme';
import { AppText } from './app-text';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The centered layout of empty, not-found, error and success states. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <FadeIn style={styles.container}>
      {illustration}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
    gap: spacing.xs,
  },
  message: { maxWidth: 310 },
  actions: { marginTop: spacing.sm, minWidth: 220, gap: spacing.xs },
});
