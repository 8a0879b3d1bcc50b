import { createContext, useContext } from 'react'

import { LIGHT_THEME } from '#styles/themes.js'

// Wrap a region in `<ThemeContext value={DARK_THEME}>` to draw the same components dark.
export const ThemeContext = createContext(LIGHT_THEME)

export const useTheme = () => useContext(ThemeContext)
