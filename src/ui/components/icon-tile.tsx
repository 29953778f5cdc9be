import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme } from '../theme';
import { Icon, type IconComponent } from './icon';

export type Tone = 'primary' | 'accent' | 'destructive';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  isDimmed?: boolean;
}

export function IconTile({ icon, tone = 'primary', isDimmed }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: colors[`${tone}Container`] },
        isDimmed && styles.dimmed,
      ]}
    >
      <Icon icon={icon} size={18} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.45 },
});
