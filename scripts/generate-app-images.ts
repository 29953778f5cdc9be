// Writes the app icons and splash images to assets/ from the pet's art.
import { writeFileSync } from 'node:fs';
import { createEllipsePath, type Box, type Shape } from '@/features/pet/art/drawing';
import { flattenLayer } from '@/features/pet/art/layer';
import { PET_COLORS, SCENE_PALETTES } from '@/features/pet/art/palette';
import { PET_LAYER } from '@/features/pet/art/pet-layers';
import { getRestPose } from '@/features/pet/art/pose';
import { darkColors, lightColors } from '@/ui/theme/colors';
import { renderPng, renderSvg } from './render-art';

const IMAGE_WIDTH_PIXELS = 1024;
/** The head and shoulders, in the coordinates of `PET_FRAME`. */
const ICON_BOX: Box = [17, -17, 206, 206];
const SPLASH_BOX: Box = [-30, -32, 300, 300];

const CHECK_MARK: Shape = { d: 'M103 13l10 10 19-21', stroke: PET_COLORS.cream, strokeWidth: 7.5 };
const HAPPY_POSE = { ...getRestPose('happy'), glow: 0 };
const ICON_SHAPES: Shape[] = [
  CHECK_MARK,
  ...flattenLayer(PET_LAYER, { ...HAPPY_POSE, headAngle: -5, tailAngle: 60 }),
];

function createIconBackground(topColor: string, bottomColor: string): Shape {
  const [x, y, width, height] = ICON_BOX;
  const stops = [
    { offset: 0, color: topColor },
    { offset: 1, color: bottomColor },
  ];
  return { d: `M${x} ${y}h${width}v${height}h${-width}Z`, fill: { kind: 'linear', stops } };
}

function renderIcon(background: Shape[]): string {
  return renderSvg({ box: ICON_BOX, shapes: [...background, ...ICON_SHAPES] });
}

function convertToGrayscale(svg: string): string {
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1">' +
    '<filter id="grayscale"><feColorMatrix type="saturate" values="0"/></filter>' +
    `<g filter="url(#grayscale)">${svg}</g></svg>`
  );
}

function renderSplash(circleColor: string): string {
  const [x, y, width] = SPLASH_BOX;
  const radius = width / 2;
  const circle = { d: createEllipsePath(x + radius, y + radius, radius), fill: circleColor };
  return renderSvg({ box: SPLASH_BOX, shapes: [circle, ...flattenLayer(PET_LAYER, HAPPY_POSE)] });
}

// iOS draws its own background behind the dark icon, and maps the tinted icon's luminance to a color.
const IMAGES = {
  'icon-light': renderIcon([
    createIconBackground(PET_COLORS.deepGreen, SCENE_PALETTES.day.hills[2]),
  ]),
  'icon-dark': renderIcon([]),
  'icon-tinted': convertToGrayscale(renderIcon([createIconBackground('black', 'black')])),
  'splash-light': renderSplash(lightColors.primaryContainer),
  'splash-dark': renderSplash(darkColors.primaryContainer),
};

for (const [name, svg] of Object.entries(IMAGES)) {
  writeFileSync(`assets/${name}.png`, renderPng(svg, IMAGE_WIDTH_PIXELS));
}
