import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { spacing } from '@/ui/theme';
import type { FakeServices } from '../fake-services';

export interface SectionProps {
  services: FakeServices;
}

interface PanelSectionProps {
  title: string;
  /** Lines of state, shown under the controls. */
  lines?: string[];
  /** Chips. */
  children?: ReactNode;
}

export function PanelSection({ title, lines = [], children }: PanelSectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <AppText variant="eyebrow" color="textSecondary">
        {title}
      </AppText>
      <View style={styles.controls}>{children}</View>
      {lines.map((line, index) => (
        <AppText key={index} variant="caption" selectable>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
