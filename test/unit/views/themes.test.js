import { DARK_THEME, LIGHT_THEME } from '#styles/themes.js'

const parseChannels = (hexColor) => hexColor.slice(1).match(/../g).map((digits) => parseInt(digits, 16) / 255)

// WCAG 2 relative luminance.
function getLuminance (hexColor) {
  const [red, green, blue] = parseChannels(hexColor).map((channel) => channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio (firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

// The colour of a translucent #rrggbbaa layer over white.
function blendOverWhite (hexColor) {
  const [red, green, blue, alpha] = parseChannels(hexColor)
  return '#' + [red, green, blue].map((channel) => Math.round(255 * (channel * alpha + 1 - alpha)).toString(16).padStart(2, '0')).join('')
}

test.each(['text', 'textSecondary'])('%s on a message over a white scene has a contrast of 4.5', (textRole) => {
  expect(getContrastRatio(DARK_THEME[textRole], blendOverWhite(DARK_THEME.surfaceOverlay))).toBeGreaterThanOrEqual(4.5)
})

test.each([['accent', 'surface'], ['warning', 'surfaceSunken']])('the viewfinder has a contrast of 4.5 for %s on %s', (textRole, backgroundRole) => {
  expect(getContrastRatio(DARK_THEME[textRole], DARK_THEME[backgroundRole])).toBeGreaterThanOrEqual(4.5)
})

test('both themes define the same roles', () => {
  expect(Object.keys(DARK_THEME)).toEqual(Object.keys(LIGHT_THEME))
})

describe.each([LIGHT_THEME, DARK_THEME])('the $name theme', (theme) => {
  test.each([
    ['text', 'surface'],
    ['textSecondary', 'surface'],
    ['textSecondary', 'surfaceSunken'],
    ['success', 'surface'],
    ['warning', 'surface'],
    ['error', 'surface'],
    ['text', 'surfaceSunken'],
    ['text', 'border'],
    ['error', 'surfaceSunken'],
    ['surface', 'text'],
    ['onAccent', 'accent']
  ])('has a contrast of 4.5 for %s on %s', (textRole, backgroundRole) => {
    expect(getContrastRatio(theme[textRole], theme[backgroundRole])).toBeGreaterThanOrEqual(4.5)
  })

  test('has a contrast of 3 for the outline of a text field', () => {
    expect(getContrastRatio(theme.borderStrong, theme.surface)).toBeGreaterThanOrEqual(3)
  })
})
