// Role tokens. Light is for setup and browsing, dark for everything live.

import { PALETTE } from '#styles/palette.js'

const applyOpacity = (hexColor, opacity) => hexColor + Math.round(opacity * 255).toString(16).padStart(2, '0')

export const LIGHT_THEME = {
  name: 'light',
  surface: PALETTE.paper50,
  surfaceSunken: PALETTE.paper200,
  surfacePressed: applyOpacity(PALETTE.ink800, 0.08),
  surfaceOverlay: applyOpacity(PALETTE.paper50, 0.88),
  backdrop: applyOpacity(PALETTE.ink950, 0.56),
  text: PALETTE.ink800,
  textSecondary: PALETTE.grey600,
  border: PALETTE.paper300,
  borderStrong: PALETTE.grey500,
  accent: PALETTE.vermilion,
  onAccent: PALETTE.white,
  success: PALETTE.green,
  successTint: applyOpacity(PALETTE.green, 0.16),
  warning: PALETTE.amber,
  error: PALETTE.red
}

export const DARK_THEME = {
  name: 'dark',
  surface: PALETTE.ink950,
  surfaceSunken: PALETTE.ink900,
  surfacePressed: applyOpacity(PALETTE.paper100, 0.14),
  surfaceOverlay: applyOpacity(PALETTE.ink950, 0.82),
  backdrop: applyOpacity(PALETTE.ink950, 0.72),
  text: PALETTE.paper100,
  textSecondary: PALETTE.grey400,
  border: PALETTE.grey700,
  borderStrong: PALETTE.grey500,
  accent: PALETTE.vermilionBright,
  onAccent: PALETTE.ink950,
  success: PALETTE.greenBright,
  successTint: applyOpacity(PALETTE.greenBright, 0.16),
  warning: PALETTE.amberBright,
  error: PALETTE.redBright
}
