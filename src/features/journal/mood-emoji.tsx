import type { ReactElement } from 'react';
import { Text } from 'react-native';

/** A decorative emoji of a fixed size. It uses the system font, which has the emoji's metrics. */
export function MoodEmoji({ emoji, size }: { emoji: string; size: number }): ReactElement {
  return (
    <Text aria-hidden maxFontSizeMultiplier={1} numberOfLines={1} style={{ fontSize: size }}>
      {emoji}
    </Text>
  );
}
