import type { CSSAnimationKeyframes } from 'react-native-reanimated';
import type { LoopName } from '../art/layer';

interface Loop {
  keyframes: CSSAnimationKeyframes;
  durationMs: number;
  /** Whether `durationMs` is divided by the pet's tempo. */
  followsTempo?: boolean;
}

type Keyframe = CSSAnimationKeyframes[string];

function createOscillation(start: Keyframe, middle: Keyframe): CSSAnimationKeyframes {
  return { '0%': start, '50%': middle, '100%': start };
}

/** Holds `rest`, and briefly reaches `peak` at each of `percentages` of the cycle. */
function createPulses(
  rest: Keyframe,
  peak: Keyframe,
  percentages: number[],
): CSSAnimationKeyframes {
  const entries = percentages.flatMap((percentage) => [
    [`${percentage - 0.5}%`, rest],
    [`${percentage}%`, peak],
    [`${percentage + 0.75}%`, rest],
  ]);
  return { '0%': rest, ...Object.fromEntries(entries), '100%': rest };
}

function createRotation(degrees: number): Keyframe {
  return { transform: [{ rotate: `${degrees}deg` }] };
}

export const LOOPS: Record<LoopName, Loop> = {
  breathe: {
    keyframes: createOscillation(
      { transform: [{ scaleY: 1 }] },
      { transform: [{ scaleY: 1.022 }] },
    ),
    durationMs: 3800,
    followsTempo: true,
  },
  wag: {
    keyframes: createOscillation(createRotation(-5), createRotation(9)),
    durationMs: 2200,
    followsTempo: true,
  },
  sway: { keyframes: createOscillation(createRotation(-1.5), createRotation(2)), durationMs: 7300 },
  blink: {
    keyframes: createPulses(
      { transform: [{ scaleY: 1 }] },
      { transform: [{ scaleY: 0.1 }] },
      [13, 36, 38, 51, 79, 95],
    ),
    durationMs: 19_000,
  },
  twitch: {
    keyframes: createPulses(createRotation(0), createRotation(-13), [27, 29, 74]),
    durationMs: 17_000,
  },
  twinkle: {
    keyframes: createOscillation(
      { opacity: 1, transform: [{ scale: 1 }] },
      { opacity: 0.4, transform: [{ scale: 0.55 }] },
    ),
    durationMs: 2200,
  },
  shimmer: { keyframes: createOscillation({ opacity: 0.95 }, { opacity: 0.35 }), durationMs: 4600 },
  float: {
    keyframes: {
      '0%': { opacity: 0, transform: [{ translateY: '3%' }] },
      '40%': { opacity: 1, transform: [{ translateY: '0%' }] },
      '100%': { opacity: 0, transform: [{ translateY: '-5%' }] },
    },
    durationMs: 4200,
  },
  drift: {
    keyframes: createOscillation(
      { transform: [{ translateX: '-2%' }] },
      { transform: [{ translateX: '3%' }] },
    ),
    durationMs: 26_000,
  },
  wave: {
    keyframes: createOscillation(
      { transform: [{ translateY: '0.6%' }] },
      { transform: [{ translateY: '-0.6%' }] },
    ),
    durationMs: 5200,
  },
};
