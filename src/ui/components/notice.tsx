import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeIn } from '../motion';
import { radius, spacing, useTheme } from '../theme';
import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';
import type { Tone } from './icon-tile';

interface NoticeProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** Compact buttons. */
  children?: ReactNode;
}

/** A tinted inline card for an explainer, an announcement or an error. */
export function Notice({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FadeIn style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <AppText role="heading" variant="button">
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, flexDirection: 'row', gap: spacing.sm, borderRadius: radius.card },
  content: { flex: 1, gap: 2 },
  actions: { marginTop: spacing.xs, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
