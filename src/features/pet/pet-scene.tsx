import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { LocalTime } from '@/core/domain/local-date';
import { Deferred } from '@/ui/components/deferred';
import { FadeIn } from '@/ui/motion';
import type { Flower } from './art/flowers';
import {
  BUTTERFLY_LAYER,
  FIREFLIES_LAYER,
  MIN_FLOWER_COUNT_FOR_INSECTS,
} from './art/insect-layers';
import { SCENE_PALETTES } from './art/palette';
import {
  createBackdropLayer,
  getDayPeriod,
  PET_BOX,
  SCENE_FRAME,
  type Backdrop,
} from './art/scene-layers';
import { getBoxStyle } from './drawing-view';
import { FlowerBed } from './flower-bed';
import { LayerView, TempoContext } from './layer-view';
import { useIsScreenFocused } from './motion/use-is-screen-focused';
import { Pet, type PetProps } from './pet';
import { SpeechBubble } from './speech-bubble';

const NO_FLOWERS: readonly Flower[] = [];

interface PetSceneProps extends Omit<PetProps, 'size'> {
  backdrop: Backdrop;
  time: LocalTime;
  speech?: string;
  /** Oldest first. Memoize the array. */
  flowers?: readonly Flower[];
  /** Makes the pet a button. */
  onPress?: () => void;
  /** The accessible name of that button. */
  pressLabel?: string;
}

/** The pet under the sky of `time`. It is 4:3, as wide as its parent, and has square corners. */
export function PetScene({
  backdrop,
  time,
  speech,
  flowers = NO_FLOWERS,
  onPress,
  pressLabel = 'Pet',
  isAnimated = true,
  ...petProps
}: PetSceneProps): ReactElement {
  const isActive = useIsScreenFocused() && isAnimated;
  const period = getDayPeriod(time);
  const backdropLayer = useMemo(() => createBackdropLayer(backdrop, period), [backdrop, period]);
  return (
    <View testID="pet-scene" style={styles.scene}>
      <View style={[styles.upperSky, { backgroundColor: SCENE_PALETTES[period].sky[0] }]} />
      {speech !== undefined && <SpeechBubble text={speech} />}
      <View style={styles.stage}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <TempoContext value={isActive ? 1 : 0}>
            <LayerView layer={backdropLayer} frame={SCENE_FRAME} />
            {flowers.length >= MIN_FLOWER_COUNT_FOR_INSECTS && (
              <FadeIn style={StyleSheet.absoluteFill}>
                <LayerView
                  layer={period === 'night' ? FIREFLIES_LAYER : BUTTERFLY_LAYER}
                  frame={SCENE_FRAME}
                />
              </FadeIn>
            )}
          </TempoContext>
          <Deferred>
            <FlowerBed flowers={flowers} />
          </Deferred>
        </View>
        <View style={styles.petBox}>
          <Pet {...petProps} size="100%" isAnimated={isAnimated} />
        </View>
        {onPress && (
          <Pressable
            role="button"
            aria-label={pressLabel}
            onPress={onPress}
            style={styles.petBox}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'stretch', overflow: 'hidden' },
  // Continues the sky above the stage when the speech bubble needs more height.
  upperSky: { ...StyleSheet.absoluteFill, bottom: '25%' },
  stage: { aspectRatio: SCENE_FRAME[2] / SCENE_FRAME[3] },
  petBox: getBoxStyle(PET_BOX, SCENE_FRAME),
});
