import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme } from '../theme';
import { Icon, type IconComponent } from './icon';

export type Tone = 'primary' | 'accent' | 'destructive';

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconComponent;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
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
});
