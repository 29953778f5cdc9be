import { Resvg } from '@resvg/resvg-js';
import type { Drawing, Gradient, Shape } from '@/features/pet/art/drawing';

function renderGradient({ kind, stops }: Gradient, id: string): string {
  const stopElements = stops
    .map(
      ({ offset, color, opacity = 1 }) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
  return kind === 'radial'
    ? `<radialGradient id="${id}">${stopElements}</radialGradient>`
    : `<linearGradient id="${id}" x2="0" y2="1">${stopElements}</linearGradient>`;
}

function renderShape(shape: Shape, index: number): string {
  const { d, fill = 'none', stroke = 'none', strokeWidth = 1, opacity = 1, transform } = shape;
  const gradientId = `gradient-${index}`;
  const isGradient = typeof fill !== 'string';
  return (
    (isGradient ? renderGradient(fill, gradientId) : '') +
    `<path d="${d}" fill="${isGradient ? `url(#${gradientId})` : fill}" stroke="${stroke}" ` +
    `stroke-width="${strokeWidth}" opacity="${opacity}"` +
    `${transform ? ` transform="${transform}"` : ''}/>`
  );
}

/** An SVG document that shows `drawing.box`, on a transparent background. */
export function renderSvg({ box, shapes }: Drawing): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}" ` +
    `stroke-linecap="round" stroke-linejoin="round">${shapes.map(renderShape).join('')}</svg>`
  );
}

/** Rasterizes `svg` at `widthPixels`. The height follows its aspect ratio. */
export function renderPng(svg: string, widthPixels: number): Buffer {
  const resvg = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPixels },
    font: { loadSystemFonts: false },
  });
  return resvg.render().asPng();
}
