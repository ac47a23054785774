export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const CARD_GAP = 10;

export const radius = { cell: 12, field: 16, card: 22, sheet: 28, pill: 999 } as const;

/** The smallest side of anything that can be tapped, in points. */
export const TOUCH_SIZE = 44;

/** Puts a box's content in its middle. */
export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

/** The fonts' PostScript names, by which iOS finds them. app.json gives Android the same. */
export const fontFamily = {
  regular: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
  icons: 'lucide',
} as const;

export const typeScale = {
  hero: { fontSize: 40, lineHeight: 48, fontFamily: fontFamily.bold },
  figure: { fontSize: 28, lineHeight: 36, fontFamily: fontFamily.bold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamily.bold },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: fontFamily.bold },
  body: { fontSize: 16, lineHeight: 23, fontFamily: fontFamily.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamily.regular },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fontFamily.regular },
  micro: { fontSize: 11, lineHeight: 15, fontFamily: fontFamily.regular },
} as const;

/** A short spring. Reanimated skips it when the system asks for reduced motion. */
export const spring = { type: 'spring', damping: 26, stiffness: 380, mass: 0.7 } as const;
