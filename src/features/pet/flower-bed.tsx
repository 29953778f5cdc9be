import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, type CSSKeyframesRule } from 'react-native-reanimated';
import { useIsMotionReduced } from '@/ui/motion';
import {
  createFlowerDrawing,
  getFlowerBox,
  placeFlowers,
  type Flower,
  type PlacedFlower,
} from './art/flowers';
import { SCENE_FRAME } from './art/scene-layers';
import { DrawingView, getBoxStyle } from './drawing-view';

type Animations = Record<'added' | 'removed', CSSKeyframesRule>;

const DURATIONS_MS = { added: 900, removed: 350 };
const SCALE_ANIMATIONS: Animations = {
  added: css.keyframes({
    '0%': { transform: [{ scale: 0.01 }, { rotate: '-16deg' }] },
    '45%': { transform: [{ scale: 1.25 }, { rotate: '9deg' }] },
    '72%': { transform: [{ scale: 0.95 }, { rotate: '-5deg' }] },
    '100%': { transform: [{ scale: 1 }, { rotate: '0deg' }] },
  }),
  removed: css.keyframes({
    from: { opacity: 1, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 0.01 }] },
  }),
};
const FADE_ANIMATIONS: Animations = {
  added: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  removed: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
};

const FlowerView = memo(function FlowerView({ effort, slotIndex, status }: PlacedFlower) {
  const animations = useIsMotionReduced() ? FADE_ANIMATIONS : SCALE_ANIMATIONS;
  const drawing = useMemo(() => createFlowerDrawing(effort, slotIndex), [effort, slotIndex]);
  const box = getFlowerBox(effort, slotIndex);
  const [, top, , height] = box;
  return (
    <Animated.View
      testID={status === 'removed' ? undefined : 'pet-flower'}
      style={[
        getBoxStyle(box, SCENE_FRAME),
        styles.flower,
        { zIndex: Math.round(top + height), opacity: status === 'removed' ? 0 : 1 },
        status !== 'initial' && {
          animationName: animations[status],
          animationDuration: DURATIONS_MS[status],
          animationTimingFunction: 'ease-in-out',
        },
      ]}
    >
      <DrawingView drawing={drawing} />
    </Animated.View>
  );
});

/** Fills a parent that represents `SCENE_FRAME`. Flowers added after mount grow in. */
export const FlowerBed = memo(function FlowerBed({ flowers }: { flowers: readonly Flower[] }) {
  const [bed, setBed] = useState(() => ({ flowers, placedFlowers: placeFlowers(flowers) }));
  if (bed.flowers !== flowers) {
    setBed({ flowers, placedFlowers: placeFlowers(flowers, bed.placedFlowers) });
  }
  return (
    <View style={styles.bed}>
      {bed.placedFlowers.map((flower) => (
        <FlowerView key={flower.id} {...flower} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // `zIndex` creates a stacking context, which keeps the flowers' own values from covering the pet.
  bed: { ...StyleSheet.absoluteFill, zIndex: 0 },
  flower: { transformOrigin: 'bottom' },
});
