import { CONNECTION_COLORS } from '../../src/lib/connection/Connection';
import {
  type ColorName,
  colorsByScheme,
  getAvatarFill,
  TINT_ALPHA,
  withAlpha,
} from '../../src/theme/colors';

const MIN_CONTRAST = 4.5;

function getChannel(hexColor: string, index: number): number {
  const digits = hexColor.padEnd(9, 'f').slice(1 + 2 * index, 3 + 2 * index);
  return parseInt(digits, 16) / 255;
}

/** The WCAG relative luminance of `layers`, painted from first to last. */
function getLuminance(layers: string[]): number {
  const [red, green, blue] = [0, 1, 2]
    .map((index) =>
      layers.reduce((below, layer) => {
        const alpha = getChannel(layer, 3);
        return getChannel(layer, index) * alpha + below * (1 - alpha);
      }, 0),
    )
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, layers: string[]): number {
  const luminances = [getLuminance([textColor]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = [
  'text',
  'secondaryText',
  'placeholderText',
  'accentText',
  'successText',
  'dangerText',
  'string',
  'hash',
  'list',
  'set',
  'zset',
  'json',
  'stream',
];

const SURFACES: ColorName[][] = [
  ['background'],
  ['background', 'backgroundGradient'],
  ['background', 'surface'],
  ['background', 'surface', 'controlSurface'],
  ['background', 'surface', 'selectedSurface'],
  ['background', 'barSurface'],
  ['background', 'barSurface', 'controlSurface'],
  ['background', 'backdrop', 'modalSurface', 'controlSurface'],
  ['opaqueSurface'],
];

describe.each(['light', 'dark'] as const)('the %s theme', (colorScheme) => {
  const colors = colorsByScheme[colorScheme];

  test.each(TEXT_COLORS)('%s is readable on every surface', (textColor) => {
    const unreadableSurfaces = SURFACES.filter((names) => {
      const layers = names.map((name) => colors[name]);
      return getContrast(colors[textColor], layers) < MIN_CONTRAST;
    });
    expect(unreadableSurfaces).toEqual([]);
  });

  test.each(TEXT_COLORS)('a %s badge is readable on a card', (textColor) => {
    const tint = withAlpha(colors[textColor], TINT_ALPHA);
    const layers = [colors.background, colors.surface, tint];
    expect(getContrast(colors[textColor], layers)).toBeGreaterThan(
      MIN_CONTRAST,
    );
  });

  test.each(CONNECTION_COLORS)(
    'a %s avatar is readable on every surface',
    (color) => {
      const textColor = colors[`${color}Text`];
      const tint = getAvatarFill(colorScheme, `${color}Text`);
      const unreadableSurfaces = SURFACES.filter((names) => {
        const layers = [...names.map((name) => colors[name]), tint];
        return getContrast(textColor, layers) < MIN_CONTRAST;
      });
      expect(unreadableSurfaces).toEqual([]);
    },
  );

  test.each([
    ['onAccent', 'accent'],
    ['onDanger', 'dangerFill'],
  ] as const)('%s is readable on %s', (textColor, fill) => {
    expect(getContrast(colors[textColor], [colors[fill]])).toBeGreaterThan(
      MIN_CONTRAST,
    );
  });
});
