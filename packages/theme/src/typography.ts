/** PostScript names, which are also the font files' names. */
export const fonts = {
  displayMedium: 'Outfit-Medium',
  displaySemiBold: 'Outfit-SemiBold',
  textRegular: 'Inter-Regular',
  textMedium: 'Inter-Medium',
  textSemiBold: 'Inter-SemiBold',
} as const;

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** Type that is large already grows less with the system's text size. */
  maxScale?: number;
}

export const typeStyles = {
  hero: { fontFamily: fonts.displaySemiBold, fontSize: 92, lineHeight: 104, maxScale: 1 },
  entry: { fontFamily: fonts.displaySemiBold, fontSize: 54, lineHeight: 66, maxScale: 1 },
  figure: { fontFamily: fonts.displaySemiBold, fontSize: 34, lineHeight: 42, maxScale: 1.3 },
  headline: { fontFamily: fonts.displaySemiBold, fontSize: 30, lineHeight: 38, maxScale: 1.3 },
  title: { fontFamily: fonts.displaySemiBold, fontSize: 23, lineHeight: 30, maxScale: 1.5 },
  heading: { fontFamily: fonts.displaySemiBold, fontSize: 19, lineHeight: 24, maxScale: 1.7 },
  suffix: { fontFamily: fonts.displayMedium, fontSize: 20, lineHeight: 26, maxScale: 1.3 },
  body: { fontFamily: fonts.textRegular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.textMedium, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.textSemiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.textRegular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.textRegular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.textSemiBold, fontSize: 13, lineHeight: 18 },
  toast: { fontFamily: fonts.textMedium, fontSize: 15, lineHeight: 20, maxScale: 1.3 },
  tab: { fontFamily: fonts.textSemiBold, fontSize: 13, lineHeight: 18, maxScale: 1.15 },
  chart: { fontFamily: fonts.textMedium, fontSize: 12, lineHeight: 16, maxScale: 1.15 },
  overline: {
    fontFamily: fonts.textSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TypeStyle>;

export type TypeStyleName = keyof typeof typeStyles;
