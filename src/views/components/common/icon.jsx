import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#styles/theme-context.js'

const GRID_SIZE = 24
const STROKE_WIDTH = 1.25

const OUTLINE_PATHS = {
  camera: 'M2 6h14v12H2zM16 10.5l6-3.5v10l-6-3.5',
  sessions: 'M3 10h18v11H3zM5.5 6.5h13M8 3h8',
  sliders: 'M3 7.5h18M3 16.5h18M8 4.5v6M16 13.5v6',
  chevronLeft: 'M15 4l-8 8 8 8',
  chevronRight: 'M9 4l8 8-8 8',
  chevronUp: 'M4 15l8-8 8 8',
  chevronDown: 'M4 9l8 8 8-8',
  close: 'M5 5l14 14M19 5L5 19',
  check: 'M4 13l5 5L20 6',
  warning: 'M12 3l10 18H2zM12 10v5M12 17.5v.5',
  info: 'M3 3h18v18H3zM12 11v6M12 7.5V8',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  phone: 'M7 2h10v20H7zM11 5h2',
  microphone: 'M8.5 5.5a3.5 3.5 0 0 1 7 0v6a3.5 3.5 0 0 1-7 0zM4 11.5a8 8 0 0 0 16 0M12 19.5V23',
  image: 'M3 5h18v14H3zM3 16l5-5 4 4 3-3 6 6',
  share: 'M8 9H4v12h16V9h-4M12 15V3M8.5 6L12 2.5 15.5 6',
  folder: 'M2 5h7l2 3h11v12H2z',
  ring: 'M12 5a7 7 0 1 0 0 14 7 7 0 0 0 0-14z',
  refresh: 'M20 12a8 8 0 1 1-2.5-5.8M18 2v4.5h-4.5'
}

const SOLID_PATHS = {
  play: 'M7 4l13 8-13 8z',
  pause: 'M6 4h4v16H6zM14 4h4v16h-4z',
  dot: 'M12 4a8 8 0 1 0 0 16 8 8 0 0 0 0-16z'
}

// The stroke keeps its width in points at every `size`. `color` is a role token.
export const Icon = memo(function Icon ({ name, size = GRID_SIZE, color = 'text' }) {
  const theme = useTheme()
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`} style={{ flexShrink: 0 }}>
      {name in SOLID_PATHS
        ? <Path d={SOLID_PATHS[name]} fill={theme[color]} />
        : <Path d={OUTLINE_PATHS[name]} fill='none' stroke={theme[color]} strokeWidth={STROKE_WIDTH * GRID_SIZE / size} strokeLinecap='square' />}
    </Svg>
  )
})
