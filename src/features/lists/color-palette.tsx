import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIST_COLORS } from '@/core/domain/task-list';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { playHaptic, PressableScale } from '@/ui/motion';
import { radius, spacing } from '@/ui/theme';

interface ColorPaletteProps {
  value: string;
  onChange: (colorHex: string) => void;
}

export function ColorPalette({ value, onChange }: ColorPaletteProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        Color
      </AppText>
      <View role="radiogroup" aria-label="Color" style={styles.grid}>
        {LIST_COLORS.map(({ name, hex }) => (
          <PressableScale
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === value}
            onPress={() => {
              playHaptic('selection');
              onChange(hex);
            }}
            style={styles.target}
          >
            <View style={[styles.ring, hex === value && { borderColor: hex }]}>
              <View style={[styles.swatch, { backgroundColor: hex }]}>
                {hex === value ? <Icon icon={Check} color="scrim" strokeWidth={2.5} /> : null}
              </View>
            </View>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const SWATCH_SIZE = 40;

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
  target: { width: '20%', alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
