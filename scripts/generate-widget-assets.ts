import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { widgetMoodSchema } from '@/core/domain/widget/widget-snapshot';
import type { Drawing } from '@/features/pet/art/drawing';
import {
  createWidgetGlyph,
  createWidgetPet,
  createWidgetScene,
} from '@/features/pet/art/widget-drawings';
import { darkColors, lightColors, type ColorName } from '@/ui/theme/colors';
import { renderPng, renderSvg } from './render-art';

const CATALOG_DIRECTORY = 'targets/widget/Assets.xcassets';
const FONT_DIRECTORY = 'targets/widget/Fonts';
const CATALOG_INFO = { author: 'xcode', version: 1 };
const DARK_APPEARANCE = [{ appearance: 'luminosity', value: 'dark' }];
const SCALE = 3;
/** The largest size at which each image is shown, in points. */
const WIDTHS = { scene: 170, pet: 130, glyph: 48 };
const FONT_PATHS = {
  'dm-sans': '500Medium/DMSans_500Medium.ttf',
  manrope: '800ExtraBold/Manrope_800ExtraBold.ttf',
};
/** The widget target's build settings refer to the two names that start with `$`. */
const COLOR_SETS: Record<string, ColorName> = {
  $accent: 'primary',
  $widgetBackground: 'surface',
  'text-primary': 'textPrimary',
  'text-secondary': 'textSecondary',
  'control-border': 'controlBorder',
  'chart-fill': 'chartFill',
  highlight: 'highlight',
};

function writeContents(directory: string, contents: object): void {
  mkdirSync(directory, { recursive: true });
  const json = JSON.stringify({ ...contents, info: CATALOG_INFO }, undefined, 2);
  writeFileSync(`${directory}/Contents.json`, `${json}\n`);
}

function writeColorSet(name: string, colorName: ColorName): void {
  const colors = [lightColors, darkColors].map((theme) => {
    const [red, green, blue] = [1, 3, 5].map(
      (start) => `0x${theme[colorName].slice(start, start + 2)}`,
    );
    return {
      idiom: 'universal',
      appearances: theme === darkColors ? DARK_APPEARANCE : undefined,
      color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
    };
  });
  writeContents(`${CATALOG_DIRECTORY}/${name}.colorset`, { colors });
}

function writeImageSet(name: string, widthPoints: number, svg: string, darkSvg?: string): void {
  const directory = `${CATALOG_DIRECTORY}/${name}.imageset`;
  mkdirSync(directory, { recursive: true });
  const images = (darkSvg ? [svg, darkSvg] : [svg]).map((source, index) => {
    const isDark = index === 1;
    const filename = `${name}${isDark ? '-dark' : ''}.png`;
    writeFileSync(`${directory}/${filename}`, renderPng(source, widthPoints * SCALE));
    const appearances = isDark ? DARK_APPEARANCE : undefined;
    return { idiom: 'universal', scale: `${SCALE}x`, filename, appearances };
  });
  writeContents(directory, { images });
}

/** White, with the luminance of `drawing` as its opacity: tinted widgets keep only the opacity. */
function renderMonochromeSvg(drawing: Drawing): string {
  const [, , width, height] = drawing.box;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
    `<mask id="luminance">${renderSvg(drawing)}</mask>` +
    `<rect width="${width}" height="${height}" fill="white" mask="url(#luminance)"/></svg>`
  );
}

function writePetImages(name: string, createDrawing: (hasGlow: boolean) => Drawing): void {
  writeImageSet(name, WIDTHS.pet, renderSvg(createDrawing(true)));
  writeImageSet(`${name}-tinted`, WIDTHS.pet, renderMonochromeSvg(createDrawing(false)));
}

function writeAssetCatalog(): void {
  writeContents(CATALOG_DIRECTORY, {});
  for (const [name, colorName] of Object.entries(COLOR_SETS)) writeColorSet(name, colorName);
  for (const mood of widgetMoodSchema.options) {
    writePetImages(`pet-${mood}`, (hasGlow) => createWidgetPet(mood, undefined, hasGlow));
    writeImageSet(`glyph-${mood}`, WIDTHS.glyph, renderMonochromeSvg(createWidgetGlyph(mood)));
  }
  for (const reaction of ['completion', 'petting'] as const) {
    writePetImages(`pet-${reaction}`, () => createWidgetPet('happy', reaction));
  }
  writePetImages('pet-away-petting', () => createWidgetPet('away', 'petting'));
  for (const backdrop of ['meadow', 'beach'] as const) {
    const daySvg = renderSvg(createWidgetScene(backdrop, 'day'));
    const nightSvg = renderSvg(createWidgetScene(backdrop, 'night'));
    writeImageSet(`scene-${backdrop}`, WIDTHS.scene, daySvg, nightSvg);
  }
}

/** An extension cannot use the fonts that the app loads at run time. */
function copyFonts(): void {
  mkdirSync(FONT_DIRECTORY);
  for (const [family, path] of Object.entries(FONT_PATHS)) {
    const packageDirectory = `node_modules/@expo-google-fonts/${family}`;
    copyFileSync(`${packageDirectory}/${path}`, `${FONT_DIRECTORY}/${basename(path)}`);
    copyFileSync(`${packageDirectory}/LICENSE_FONT`, `${FONT_DIRECTORY}/${family}-license.txt`);
  }
}

rmSync(CATALOG_DIRECTORY, { recursive: true, force: true });
rmSync(FONT_DIRECTORY, { recursive: true, force: true });
writeAssetCatalog();
copyFonts();
