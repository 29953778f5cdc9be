import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LocalTime } from '@/core/domain/local-date';
import type { Mood } from '@/core/domain/mood';
import { AppText } from '@/ui/components/app-text';
import { createStyles, MAX_COMPACT_FONT_SCALE, radius, spacing } from '@/ui/theme';
import type { PetReaction } from './motion/reactions';
import { Pet } from './pet';
import { PetScene } from './pet-scene';
import { SpeechBubble } from './speech-bubble';

const SCENE_ASPECT_RATIO = 4 / 3;
const MIN_HEIGHT = 88;
const MAX_HEIGHT = 336;
/** A fraction of the width. A taller scene is cropped at its sides, through the sun. */
const MAX_HEIGHT_RATIO = 0.84;
/** Below this height, the speech bubble would cover the pet's face. */
const MIN_SCENE_HEIGHT = 240;
/** The same limit as a fraction of the width, for a scene that is cropped at its top. */
const MIN_SCENE_HEIGHT_RATIO = 0.66;
const MAX_BANNER_PET_SIZE = 168;

export interface PetResponse {
  mood: Mood;
  speech: string;
  reaction?: PetReaction;
}

interface PetStageProps {
  response: PetResponse;
  skyTime: LocalTime;
}

/** Fills the height that its siblings leave: the cropped scene, or a short banner. */
export function PetStage({ response, skyTime }: PetStageProps): ReactElement {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: MAX_HEIGHT });
  const contentWidth = useWindowDimensions().width - 2 * spacing.screen;
  const sceneHeightLimit = Math.max(contentWidth * MAX_HEIGHT_RATIO, MIN_SCENE_HEIGHT);
  const maxHeight = Math.min(sceneHeightLimit, MAX_HEIGHT);
  const { speech, ...petProps } = response;
  const sceneWidth = Math.max(height * SCENE_ASPECT_RATIO, width);
  return (
    <View
      style={[styles.area, { maxHeight }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {height >= Math.max(MIN_SCENE_HEIGHT, width * MIN_SCENE_HEIGHT_RATIO) ? (
        <View style={styles.frame}>
          <View style={[styles.scene, { width: sceneWidth }]}>
            <PetScene {...petProps} backdrop="meadow" time={skyTime} />
          </View>
          <View style={styles.speech}>
            <SpeechBubble text={speech} maxFontScale={MAX_COMPACT_FONT_SCALE} />
          </View>
        </View>
      ) : (
        <View style={[styles.frame, styles.banner]}>
          <Pet {...petProps} size={Math.min(height, MAX_BANNER_PET_SIZE)} />
          <AppText
            variant="heading"
            color="primary"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.bannerText}
          >
            {speech}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center' },
  // Absolute, so that the content never changes the height that it is sized from.
  frame: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
  scene: { position: 'absolute', bottom: 0, alignSelf: 'center' },
  speech: { paddingTop: spacing.xxs },
  banner: {
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bannerText: { flex: 1 },
}));
