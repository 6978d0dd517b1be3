export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { small: 12, card: 16, pill: 24, round: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 720;

export const FONT_FAMILY = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  semiBold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  bodyLarge: { fontFamily: FONT_FAMILY.regular, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TYPOGRAPHY;
