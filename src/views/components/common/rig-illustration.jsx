// Phones on a ring around the subject, seen from above. The filled one is this phone.

import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { useTheme } from '#styles/theme-context.js'

const STROKE_WIDTH = 1.25

// `variant` is 'lead' (this phone is in front), 'join' (it is one more angle) or 'solo' (it has no ring).
export function RigIllustration ({ variant = 'lead', phoneCount = 6, size = 72 }) {
  const theme = useTheme()
  const radius = size / 2 - 8
  const phoneWidth = Math.min(Math.max(12, size / 10), radius * 4.4 / phoneCount)
  const phoneHeight = phoneWidth / 2
  const drawnCount = variant === 'solo' ? 1 : phoneCount
  const ownIndex = variant === 'join' ? Math.round(phoneCount / 3) : 0
  const viewHalfWidth = Math.max(10, radius / 4)

  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} style={{ flexShrink: 0 }}>
      {variant !== 'solo' && <Circle r={radius} fill='none' stroke={theme.border} strokeWidth={STROKE_WIDTH} />}
      <Circle r={4} fill='none' stroke={theme.text} strokeWidth={STROKE_WIDTH} />
      {Array.from({ length: drawnCount }, (_, index) => (
        <G key={index} transform={`rotate(${index * 360 / phoneCount})`}>
          {index === ownIndex && (
            <Path d={`M${-viewHalfWidth} 4L0 ${radius}L${viewHalfWidth} 4`} fill='none' stroke={theme.accent} strokeWidth={STROKE_WIDTH} strokeDasharray='2 2' />
          )}
          <Rect
            x={-phoneWidth / 2}
            y={radius - phoneHeight / 2}
            width={phoneWidth}
            height={phoneHeight}
            fill={index === ownIndex ? theme.accent : theme.surface}
            stroke={index === ownIndex ? theme.accent : theme.text}
            strokeWidth={STROKE_WIDTH}
          />
        </G>
      ))}
    </Svg>
  )
}
