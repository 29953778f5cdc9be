import { css, type CSSAnimationKeyframes, type CSSKeyframesRule } from 'react-native-reanimated';
import type { LoopName } from '../art/layer';

interface Loop {
  keyframes: CSSKeyframesRule;
  durationMs: number;
  /** Whether `durationMs` is divided by the pet's tempo. */
  followsTempo?: boolean;
}

type Keyframe = CSSAnimationKeyframes[string];

function createOscillation(start: Keyframe, middle: Keyframe): CSSKeyframesRule {
  return css.keyframes({ '0%': start, '50%': middle, '100%': start });
}

/** Holds `rest`, and briefly reaches `peak` at each of `percentages` of the cycle. */
function createPulses(rest: Keyframe, peak: Keyframe, percentages: number[]): CSSKeyframesRule {
  const entries = percentages.flatMap((percentage) => [
    [`${percentage - 0.5}%`, rest],
    [`${percentage}%`, peak],
    [`${percentage + 0.75}%`, rest],
  ]);
  return css.keyframes({ '0%': rest, ...Object.fromEntries(entries), '100%': rest });
}

function createRotation(degrees: number): Keyframe {
  return { transform: [{ rotate: `${degrees}deg` }] };
}

/** `x` and `y` are percentages of the frame. */
function createOffset(x: number, y: number): Keyframe {
  return { transform: [{ translateX: `${x}%` }, { translateY: `${y}%` }] };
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
  glance: {
    keyframes: css.keyframes({
      '0%': createOffset(0, 0),
      '28%': createOffset(0, 0),
      '30%': createOffset(-1.6, 0.4),
      '37%': createOffset(-1.6, 0.4),
      '39%': createOffset(0, 0),
      '80%': createOffset(0, 0),
      '82%': createOffset(1.6, -0.6),
      '87%': createOffset(1.6, -0.6),
      '89%': createOffset(0, 0),
      '100%': createOffset(0, 0),
    }),
    durationMs: 23_000,
  },
  fly: {
    keyframes: css.keyframes({
      '0%': createOffset(0, 0),
      '20%': createOffset(6, -9),
      '45%': createOffset(-4, -13),
      '65%': createOffset(-10, -2),
      '85%': createOffset(-3, 8),
      '100%': createOffset(0, 0),
    }),
    durationMs: 14_000,
  },
  flap: {
    keyframes: createOscillation({ transform: [{ scaleX: 1 }] }, { transform: [{ scaleX: 0.35 }] }),
    durationMs: 520,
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
    keyframes: css.keyframes({
      '0%': { opacity: 0, transform: [{ translateY: '3%' }] },
      '40%': { opacity: 1, transform: [{ translateY: '0%' }] },
      '100%': { opacity: 0, transform: [{ translateY: '-5%' }] },
    }),
    durationMs: 4200,
  },
  drift: {
    keyframes: createOscillation(createOffset(-2, 0), createOffset(3, 0)),
    durationMs: 26_000,
  },
  wave: {
    keyframes: createOscillation(createOffset(0, 0.6), createOffset(0, -0.6)),
    durationMs: 5200,
  },
};
