import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { badge: 6, control: 8, card: 12, sheet: 20, pill: 999 };

export const TOUCH_TARGET = 44;

export const SECTION_BAR_HEIGHT = 50;

export const ANIMATION_DURATION_MS = 200;

/** Each weight is its own family, named after its file in assets/fonts. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMonoNL-Regular',
  monoBold: 'JetBrainsMonoNL-Bold',
};

export const typography = {
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 13.5, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  data: { fontFamily: fonts.mono, fontSize: 13.5, lineHeight: 20 },
  dataSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;
