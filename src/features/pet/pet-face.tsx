import { useMemo, type ReactElement } from 'react';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';
import type { Mood } from '@/core/domain/mood';
import { EFFORT_POINTS } from '@/core/domain/task';
import { useIsMotionReduced } from '@/ui/motion';
import { flattenLayer } from './art/layer';
import { HEAD_BOX, HEAD_LAYER } from './art/pet-layers';
import { getRestPose } from './art/pose';
import { DrawingView } from './drawing-view';
import { applyExpression, selectClip, type PetReaction } from './motion/reactions';

const BASE_DURATION_MS = 600;
const DURATION_PER_INTENSITY_MS = 120;
const FADE_KEYFRAMES: CSSAnimationKeyframes = { from: { opacity: 0.3 }, to: { opacity: 1 } };

function createBounceKeyframes(intensity: number): CSSAnimationKeyframes {
  const createKeyframe = (height: number, direction: number) => ({
    transform: [
      { translateY: `${-height * (4 + 3 * intensity)}%` as const },
      { rotate: `${direction * (3 + 2.5 * intensity)}deg` },
      { scale: 1 + height * 0.05 * intensity },
    ],
  });
  return {
    '0%': createKeyframe(0, 0),
    '25%': createKeyframe(1, -1),
    '50%': createKeyframe(0, 0),
    '72%': createKeyframe(0.5, 0.7),
    '100%': createKeyframe(0, 0),
  };
}

interface PetFaceProps {
  size: number;
  mood?: Mood;
  /** Sets the expression, and bounces the face on mount and whenever its `id` changes. */
  reaction?: PetReaction;
}

/** The head alone, as one static SVG. It is decorative. */
export function PetFace({ size, mood = 'happy', reaction }: PetFaceProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const drawing = useMemo(() => {
    const restPose = getRestPose(mood);
    const clip = reaction && selectClip(reaction, mood, 0);
    const pose = clip ? { ...applyExpression(clip, restPose), ...clip.held } : restPose;
    return { box: HEAD_BOX, shapes: flattenLayer(HEAD_LAYER, { ...pose, headAngle: 0 }) };
  }, [mood, reaction]);
  const intensity = reaction?.kind === 'completion' ? EFFORT_POINTS[reaction.effort] : 1;
  return (
    <Animated.View
      key={reaction?.id}
      aria-hidden
      style={[
        { width: size, height: size },
        reaction && {
          animationName: isMotionReduced ? FADE_KEYFRAMES : createBounceKeyframes(intensity),
          animationDuration: BASE_DURATION_MS + intensity * DURATION_PER_INTENSITY_MS,
          animationTimingFunction: 'ease-in-out',
        },
      ]}
    >
      <DrawingView drawing={drawing} />
    </Animated.View>
  );
}
