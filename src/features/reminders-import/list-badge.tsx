import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '@/ui/components/color-dot';
import { radius, sizes, useTheme } from '@/ui/theme';

const DOT_SIZE = 14;

/** A list's color, in the size of an icon tile. */
export function ListBadge({ colorHex }: { colorHex: string | undefined }): ReactElement {
  const { colors } = useTheme();
  const color = colorHex ?? colors.controlBorder;
  return (
    <View style={styles.badge}>
      <View style={[styles.tint, { backgroundColor: color }]} />
      <ColorDot color={color} size={DOT_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tint: { ...StyleSheet.absoluteFill, borderRadius: radius.tile, opacity: 0.18 },
});
