import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { FadeIn } from '@/ui/motion';
import { createStyles, MAX_FONT_SCALE, radius, spacing } from '@/ui/theme';

const LINE_HEIGHT = 20;
const RESERVED_LINE_COUNT = 2;
const VERTICAL_INSET = spacing.sm + 2 * spacing.xs;
const POINTER_SIZE = 12;
/** The height of the sky that the bubble may cover. Taller text extends the scene upward. */
const OVERLAP_HEIGHT = VERTICAL_INSET + RESERVED_LINE_COUNT * LINE_HEIGHT;

interface SpeechBubbleProps {
  text: string;
  /** Lower it where the scene cannot grow with the text. */
  maxFontScale?: number;
}

/** Overlaps the view that follows it. Two lines are reserved, so a new text moves no layout. */
export const SpeechBubble = memo(function SpeechBubble({
  text,
  maxFontScale = MAX_FONT_SCALE,
}: SpeechBubbleProps) {
  const styles = useStyles();
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), maxFontScale);
  const minHeight = VERTICAL_INSET + RESERVED_LINE_COUNT * LINE_HEIGHT * fontScale;
  return (
    <View style={[styles.area, { minHeight }]}>
      <FadeIn key={text} style={styles.bubble}>
        <View style={styles.pointer} />
        <AppText
          testID="pet-speech"
          variant="bodyMedium"
          isCentered
          maxFontSizeMultiplier={maxFontScale}
          style={styles.text}
        >
          {text}
        </AppText>
      </FadeIn>
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  area: {
    zIndex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    marginBottom: -OVERLAP_HEIGHT,
    pointerEvents: 'none',
  },
  bubble: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  pointer: {
    position: 'absolute',
    bottom: -POINTER_SIZE / 3,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  text: { fontSize: 15, lineHeight: LINE_HEIGHT },
}));
