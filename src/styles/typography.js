// iOS selects a font by its PostScript name, so each weight is a family.
// Departure Mono is drawn on an 11 px grid and is sharp at multiples of 11.

const REGULAR_FONT = 'CommitMono-Regular'
const BOLD_FONT = 'CommitMono-Bold'
const DISPLAY_FONT = 'DepartureMono-Regular'

export const TYPOGRAPHY = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 55, lineHeight: 64 },
  display: { fontFamily: DISPLAY_FONT, fontSize: 33, lineHeight: 40 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: REGULAR_FONT, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: BOLD_FONT, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: REGULAR_FONT, fontSize: 13, lineHeight: 18 },
  detailBold: { fontFamily: BOLD_FONT, fontSize: 13, lineHeight: 18 },
  button: { fontFamily: BOLD_FONT, fontSize: 13, lineHeight: 18, letterSpacing: 0.5, textTransform: 'uppercase' },
  caption: { fontFamily: REGULAR_FONT, fontSize: 11, lineHeight: 16 },
  label: { fontFamily: REGULAR_FONT, fontSize: 11, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  mark: { fontFamily: BOLD_FONT, fontSize: 9, lineHeight: 11 }
}

// Limits of Dynamic Type. Chrome is whatever cannot scroll: the tab bar, headers and viewfinder readouts.
export const MAX_FONT_SCALE = { content: 2, chrome: 1.3 }

export const getMaxFontScale = (variant) => TYPOGRAPHY[variant].fontFamily === DISPLAY_FONT ? MAX_FONT_SCALE.chrome : MAX_FONT_SCALE.content
