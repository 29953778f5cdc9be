import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './app-text';

interface FormSectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function FormSection({ title, footer, children }: FormSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="eyebrow" color="textSecondary" style={styles.text}>
        {title}
      </AppText>
      {children}
      {footer ? (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  text: { paddingHorizontal: spacing.xxs },
});
