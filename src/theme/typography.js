// Android finds a font by its file name and iOS by its PostScript name; in assets/fonts they match.
export const FONT = {
  HEADING: 'RobotoSlab-SemiBold',
  REGULAR: 'Inter-Regular',
  SEMIBOLD: 'Inter-SemiBold',
  MONO: 'RobotoMono-Regular',
  MONO_BOLD: 'RobotoMono-Bold',
};

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT.HEADING, fontSize: 44, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONT.HEADING, fontSize: 26 },
  headline: { fontFamily: FONT.HEADING, fontSize: 22, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: FONT.HEADING, fontSize: 18 },
  button: { fontFamily: FONT.SEMIBOLD, fontSize: 16 },
  body: { fontFamily: FONT.REGULAR, fontSize: 15 },
  bodyStrong: { fontFamily: FONT.SEMIBOLD, fontSize: 15 },
  caption: { fontFamily: FONT.REGULAR, fontSize: 13 },
  captionStrong: { fontFamily: FONT.SEMIBOLD, fontSize: 13 },
  label: { fontFamily: FONT.SEMIBOLD, fontSize: 12 },
  mono: { fontFamily: FONT.MONO, fontSize: 12, letterSpacing: -0.8 },
};
