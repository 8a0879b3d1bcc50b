// Primitive colours. Only themes.js reads them.
export const PALETTE = {
  white: '#ffffff',
  paper50: '#f6f5f1',
  paper100: '#f2efe9',
  paper200: '#ece7de',
  paper300: '#d5cec2',
  grey400: '#a8a29a',
  grey500: '#8c867d',
  grey600: '#625d57',
  grey700: '#38342f',
  ink800: '#211f1b',
  ink900: '#1a1816',
  ink950: '#0c0b0a',
  vermilion: '#d4321a',
  vermilionBright: '#ff5238',
  green: '#1f7a45',
  greenBright: '#5bd68b',
  amber: '#8a6100',
  amberBright: '#ffc24b',
  red: '#b8281e',
  redBright: '#ff6b5e'
}
