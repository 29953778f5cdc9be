import { darkColors, lightColors } from './colors';

/** Each text color, with the backgrounds that it is drawn on. */
const TEXT_BACKGROUNDS = {
  textPrimary: [
    'background',
    'surface',
    'inputBackground',
    'primaryContainer',
    'accentContainer',
    'destructiveContainer',
  ],
  textSecondary: [
    'background',
    'surface',
    'inputBackground',
    'primaryContainer',
    'accentContainer',
    'selectedSegment',
  ],
  primary: [
    'background',
    'surface',
    'inputBackground',
    'primaryContainer',
    'accentContainer',
    'selectedSegment',
  ],
  accent: ['background', 'surface', 'accentContainer'],
  destructive: ['background', 'surface', 'inputBackground', 'destructiveContainer'],
  onPrimary: ['primary'],
  onDestructive: ['destructive'],
  onInverseSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};
const TEXT_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstHex, secondHex) {
  const luminances = [firstHex, secondHex].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])(
    'has a contrast of at least 3 for controlBorder on %s',
    (background) => {
      expect(getContrastRatio(colors.controlBorder, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
