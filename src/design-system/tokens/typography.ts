export const FONT_FAMILIES = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

/** `maxScale` bounds the system font scale; larger variants need less growth to stay legible. */
export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 44, maxScale: 1.15 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, maxScale: 1.25 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 22, maxScale: 1.4 },
  bodyStrong: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 18, maxScale: 1.5 },
  body: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, maxScale: 2 },
  label: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 15, maxScale: 1.4 },
  caption: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TABLET_TEXT_SCALE = 1.25;
