// iPhone screens in points, with the safe-area insets that iOS reports in each orientation.

export const SCREENS = {
  small: { width: 375, height: 667, cornerRadius: 0, hasIsland: false, portraitInsets: [20, 0, 0, 0], landscapeInsets: [0, 0, 0, 0] },
  medium: { width: 393, height: 852, cornerRadius: 55, hasIsland: true, portraitInsets: [59, 0, 34, 0], landscapeInsets: [0, 59, 21, 59] },
  large: { width: 440, height: 956, cornerRadius: 62, hasIsland: true, portraitInsets: [62, 0, 34, 0], landscapeInsets: [0, 62, 21, 62] }
}

export function getScreenLayout (screenName, isLandscape) {
  const { width, height, cornerRadius, hasIsland, portraitInsets, landscapeInsets } = SCREENS[screenName]
  const [top, right, bottom, left] = isLandscape ? landscapeInsets : portraitInsets
  const size = isLandscape ? { width: height, height: width } : { width, height }
  return { ...size, cornerRadius, hasIsland, isLandscape, insets: { top, right, bottom, left } }
}
