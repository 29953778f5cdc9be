import { memo, useState } from 'react';
import Animated, { css } from 'react-native-reanimated';
import type { Effort } from '@/core/domain/task';
import { useIsMotionReduced } from '@/ui/motion';
import { createSparkle, HEART, PET_FRAME } from './art/pet-drawings';
import { DrawingView, getBoxStyle } from './drawing-view';
import type { PetReaction } from './motion/reactions';

const SPARKLE = createSparkle(0, 0, 12);
const SPARKLE_COUNTS: Record<Effort, number> = { tiny: 2, small: 4, medium: 6, large: 10 };
const HEART_COUNT = 3;
const DURATION_MS = 1000;
const STAGGER_MS = 90;

/** The center and size of each particle in `PET_FRAME`, in the order of use. */
// prettier-ignore
const PARTICLES = [
  [208, 62, 28], [28, 74, 24], [226, 108, 19], [14, 126, 18], [122, 16, 20],
  [36, 26, 17], [206, 18, 22], [-10, 84, 26], [252, 66, 24], [24, 172, 20],
] as const;

const RISE_KEYFRAMES = css.keyframes({
  '0%': { opacity: 0, transform: [{ translateY: '70%' }, { scale: 0.2 }, { rotate: '-20deg' }] },
  '30%': { opacity: 1, transform: [{ translateY: '0%' }, { scale: 1.1 }, { rotate: '0deg' }] },
  '70%': { opacity: 1, transform: [{ translateY: '-30%' }, { scale: 1 }, { rotate: '8deg' }] },
  '100%': { opacity: 0, transform: [{ translateY: '-70%' }, { scale: 0.7 }, { rotate: '14deg' }] },
});
const FADE_KEYFRAMES = css.keyframes({
  '0%': { opacity: 0 },
  '30%': { opacity: 1 },
  '70%': { opacity: 1 },
  '100%': { opacity: 0 },
});

function getParticleCount(reaction: PetReaction): number {
  if (reaction.kind === 'undo') return 0;
  return reaction.kind === 'completion' ? SPARKLE_COUNTS[reaction.effort] : HEART_COUNT;
}

interface ReactionParticlesProps {
  reaction: PetReaction;
  /** Read on mount, so a reaction that began off screen never plays later. */
  isActive: boolean;
}

/** Sparkles or hearts that play once, on mount. */
export const ReactionParticles = memo(function ReactionParticles({
  reaction,
  isActive,
}: ReactionParticlesProps) {
  const [particleCount] = useState(isActive ? getParticleCount(reaction) : 0);
  const animationName = useIsMotionReduced() ? FADE_KEYFRAMES : RISE_KEYFRAMES;
  return PARTICLES.slice(0, particleCount).map(([x, y, size], index) => (
    <Animated.View
      key={index}
      style={[
        getBoxStyle([x - size / 2, y - size / 2, size, size], PET_FRAME),
        {
          opacity: 0,
          animationName,
          animationDuration: DURATION_MS,
          animationDelay: index * STAGGER_MS,
          animationTimingFunction: 'ease-out',
        },
      ]}
    >
      <DrawingView drawing={reaction.kind === 'completion' ? SPARKLE : HEART} />
    </Animated.View>
  ));
});
