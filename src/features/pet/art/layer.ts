import { transformShape, type Drawing, type Point, type Shape } from './drawing';
import type { Pose } from './pose';

export type LoopName =
  | 'breathe'
  | 'sway'
  | 'wag'
  | 'blink'
  | 'twitch'
  | 'twinkle'
  | 'shimmer'
  | 'float'
  | 'drift'
  | 'wave'
  | 'glance'
  | 'fly'
  | 'flap';

interface LayerValues {
  y: number;
  angle: number;
  scaleY: number;
  opacity: number;
}

/** The `Pose` value that drives each property of a layer. */
export type Bindings = Partial<Record<keyof LayerValues, keyof Pose>>;

/** A node of an illustration. Its `drawing` is painted first, then its `children` in order. */
export interface Layer {
  drawing?: Drawing;
  children?: readonly Layer[];
  /** The origin of rotation, scaling and mirroring. */
  pivot?: Point;
  bindings?: Bindings;
  /** Flips the layer horizontally about `pivot`. */
  isMirrored?: boolean;
  loop?: LoopName;
  /** The fraction of its cycle at which `loop` starts. */
  loopPhase?: number;
}

export function resolveBindings(bindings: Bindings, pose: Pose): LayerValues {
  'worklet';
  return {
    y: bindings.y ? pose[bindings.y] : 0,
    angle: bindings.angle ? pose[bindings.angle] : 0,
    scaleY: bindings.scaleY ? pose[bindings.scaleY] : 1,
    opacity: bindings.opacity ? pose[bindings.opacity] : 1,
  };
}

/** The visible shapes of `layer` in `pose`, for a still image in a single SVG. */
export function flattenLayer(layer: Layer, pose: Pose): Shape[] {
  const { y, angle, scaleY, opacity } = resolveBindings(layer.bindings ?? {}, pose);
  if (opacity === 0 || scaleY === 0) return [];
  const shapes = [
    ...(layer.drawing?.shapes ?? []),
    ...(layer.children ?? []).flatMap((child) => flattenLayer(child, pose)),
  ];
  if (!layer.bindings && !layer.isMirrored) return shapes;

  const [pivotX, pivotY] = layer.pivot ?? [0, 0];
  const transform =
    `translate(${pivotX} ${pivotY + y}) rotate(${angle}) ` +
    `scale(${layer.isMirrored ? -1 : 1} ${scaleY}) translate(${-pivotX} ${-pivotY})`;
  return shapes.map((shape) => ({
    ...transformShape(shape, transform),
    opacity: (shape.opacity ?? 1) * opacity,
  }));
}
