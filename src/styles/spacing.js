// Points, on an 8 pt grid.
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 }

export const MIN_TARGET_SIZE = 44
export const CONTROL_HEIGHT = 48
export const BORDER_WIDTH = 1
export const DISABLED_OPACITY = 0.45
