import { findKeyType } from '../lib/values/keyTypes';

export type ColorScheme = 'light' | 'dark';

/** Returns `hexColor` (`#RRGGBB`) with an opacity from 0 to 1, as `#RRGGBBAA`. */
export function withAlpha(hexColor: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor + alphaByte.toString(16).padStart(2, '0');
}

/** The opacity of a color used as the fill behind text of the same color. */
export const TINT_ALPHA = 0.14;

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const STONE = '#1C1917';
const AMBER = '#FBBF24';
const ORANGE = '#F97316';

const lightColors = {
  background: '#FAFAF9',
  backgroundGradient: withAlpha(AMBER, 0.26),
  secondaryGradient: withAlpha(ORANGE, 0.1),
  surface: withAlpha(WHITE, 0.78),
  barSurface: withAlpha(WHITE, 0.82),
  modalSurface: withAlpha(WHITE, 0.94),
  opaqueSurface: WHITE,
  controlSurface: withAlpha(STONE, 0.055),
  raisedSurface: WHITE,
  pressedSurface: withAlpha(STONE, 0.07),
  selectedSurface: withAlpha(AMBER, 0.2),
  separator: withAlpha(STONE, 0.09),
  backdrop: withAlpha(STONE, 0.4),
  shadow: withAlpha(STONE, 0.18),
  text: STONE,
  secondaryText: '#57534E',
  placeholderText: '#6B6560',
  accent: AMBER,
  onAccent: '#0C0A09',
  accentText: '#92400E',
  accentStroke: '#D97706',
  successText: '#166534',
  successFill: '#22C55E',
  dangerText: '#B91C1C',
  dangerFill: '#DC2626',
  onDanger: WHITE,
  inactiveFill: '#A8A29E',
  switchTrack: withAlpha(STONE, 0.14),
  switchActiveTrack: '#F59E0B',
  switchThumb: WHITE,
  string: '#6D28D9',
  hash: '#075985',
  list: '#166534',
  set: '#9A3412',
  zset: '#9D174D',
  json: '#115E59',
  stream: '#4338CA',
  // One for each of a connection's colors.
  violetText: '#6D28D9',
  blueText: '#1D4ED8',
  greenText: '#166534',
  pinkText: '#A21175',
  orangeText: '#A33A06',
  tealText: '#0B6470',
  yellowText: '#6E5200',
  redText: '#A31515',
  limeText: '#486400',
  grayText: '#57534E',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0C0A09',
  backgroundGradient: withAlpha(AMBER, 0.16),
  secondaryGradient: withAlpha(ORANGE, 0.09),
  surface: withAlpha(WHITE, 0.055),
  barSurface: withAlpha(STONE, 0.78),
  modalSurface: withAlpha(STONE, 0.88),
  opaqueSurface: '#292524',
  controlSurface: withAlpha(WHITE, 0.08),
  raisedSurface: withAlpha(WHITE, 0.16),
  pressedSurface: withAlpha(WHITE, 0.08),
  selectedSurface: withAlpha(AMBER, 0.15),
  separator: withAlpha(WHITE, 0.09),
  backdrop: withAlpha(BLACK, 0.5),
  shadow: withAlpha(BLACK, 0.4),
  text: '#FAFAF9',
  secondaryText: '#A8A29E',
  placeholderText: '#A8A29E',
  accentText: AMBER,
  accentStroke: AMBER,
  successText: '#4ADE80',
  dangerText: '#F87171',
  inactiveFill: '#78716C',
  switchTrack: withAlpha(WHITE, 0.18),
  string: '#C4B5FD',
  hash: '#7DD3FC',
  list: '#4ADE80',
  set: '#FDBA74',
  zset: '#F9A8D4',
  json: '#5EEAD4',
  stream: '#A5B4FC',
  violetText: '#C4B5FD',
  blueText: '#7DBEFC',
  greenText: '#4ADE80',
  pinkText: '#F9A8D4',
  orangeText: '#FDA35C',
  tealText: '#5EEAD4',
  yellowText: '#FDE047',
  redText: '#FCA0A0',
  limeText: '#BEF264',
  grayText: '#D6D3D1',
};

/** The fill behind an avatar's initials. The light theme's own colors are too dark to stay distinct as tints. */
export function getAvatarFill(
  colorScheme: ColorScheme,
  name: ColorName,
): string {
  return withAlpha(
    darkColors[name],
    colorScheme === 'light' ? 0.36 : TINT_ALPHA,
  );
}

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** `keyType` is a TYPE reply. Types of other modules are neutral. */
export function getTypeColorName(keyType: string): ColorName {
  return findKeyType(keyType)?.name ?? 'secondaryText';
}
