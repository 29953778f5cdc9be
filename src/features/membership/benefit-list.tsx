import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { IconTile } from '@/ui/components/icon-tile';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/ui/theme';

const BENEFITS = [
  { icon: ListChecks, text: 'Tasks, lists and reminders' },
  { icon: Heart, text: 'A pet who cheers you on' },
  { icon: Mail, text: 'Journal, letters and insights' },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.row}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.benefit}>
          <IconTile icon={icon} tone="accent" />
          <AppText variant="caption" isCentered maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  benefit: { flex: 1, alignItems: 'center', gap: 6 },
});
