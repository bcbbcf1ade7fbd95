export const FONT_FAMILIES = { display: 'DotGothic16', body: 'BIZUDPGothic' } as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONT_FAMILIES.display, fontSize: 40, lineHeight: 52 },
  number: { fontFamily: FONT_FAMILIES.display, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILIES.display, fontSize: 18, lineHeight: 26 },
  label: { fontFamily: FONT_FAMILIES.display, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: FONT_FAMILIES.body, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 23 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 19 },
  /** Only for toolbar and chart labels. */
  small: { fontFamily: FONT_FAMILIES.body, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** For text in bars and tiles, which cannot grow with their content. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
