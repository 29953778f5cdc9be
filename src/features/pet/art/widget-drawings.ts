import type { Mood } from '@/core/domain/mood';
import type { WidgetEvent } from '@/core/domain/widget/widget-event';
import { transformShape, type Drawing, type Shape } from './drawing';
import { flattenLayer } from './layer';
import { SCENE_PALETTES, type DayPeriod } from './palette';
import { createSparkle, HEART, PET_FRAME } from './pet-drawings';
import { HEAD_BOX, HEAD_LAYER, MOOD_MARK_LAYERS, PET_LAYER } from './pet-layers';
import { getRestPose, replaceEyes, type Pose } from './pose';
import { createBackdropLayer, type Backdrop } from './scene-layers';

// Still drawings from which scripts/generate-widget-assets.ts renders the widgets' images.

type Reaction = WidgetEvent['type'];

const REACTION_POSES: Record<Reaction, Partial<Pose>> = {
  completion: { bodyY: -10, earAngle: 12, mouthScaleY: 1.1, leftArmAngle: 135, rightArmAngle: 135 },
  petting: { bodyAngle: -3, headAngle: -12, earAngle: -18, mouthScaleY: 0, tailAngle: -10 },
};

// prettier-ignore
const PARTICLES = [[212, 50, 1.4], [104, 20, 0.9], [222, 100, 0.8], [16, 176, 0.8]] as const;

function createParticles(reaction: Reaction): Shape[] {
  const { shapes } = reaction === 'completion' ? createSparkle(0, 0, 12) : HEART;
  return PARTICLES.flatMap(([x, y, scale]) =>
    shapes.map((shape) => transformShape(shape, `translate(${x} ${y}) scale(${scale})`)),
  );
}

export function createWidgetPet(mood: Mood, reaction?: Reaction, hasGlow = true): Drawing {
  const restPose = { ...getRestPose(mood), ...(!hasGlow && { glow: 0 }) };
  const pose = reaction
    ? { ...replaceEyes(restPose, 'smilingEyes'), blush: 0.9, ...REACTION_POSES[reaction] }
    : restPose;
  const marks = reaction
    ? createParticles(reaction)
    : flattenLayer(MOOD_MARK_LAYERS[mood] ?? {}, pose);
  return { box: PET_FRAME, shapes: [...flattenLayer(PET_LAYER, pose), ...marks] };
}

/** The head alone, for the Lock Screen. */
export function createWidgetGlyph(mood: Mood): Drawing {
  const pose = { ...getRestPose(mood), headAngle: 0, blush: 0 };
  return { box: HEAD_BOX, shapes: flattenLayer(HEAD_LAYER, pose) };
}

/** A square of the scene. Its ground is extended, to leave room for the mood label under the pet. */
export function createWidgetScene(backdrop: Backdrop, period: DayPeriod): Drawing {
  const { hills, sand } = SCENE_PALETTES[period];
  const ground = { d: 'M0 268H360V390H0Z', fill: backdrop === 'beach' ? sand[1] : hills[2] };
  const shapes = flattenLayer(createBackdropLayer(backdrop, period), getRestPose('calm'));
  return { box: [10, 0, 340, 340], shapes: [...shapes, ground] };
}
