import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { clamp } from '#core/common/math.js'
import { MIN_TARGET_SIZE } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { formatDuration } from '#views/format/time-format.js'

const ADJUSTMENT_STEP_COUNT = 10
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export function Scrubber ({ positionS, durationS, onSeek }) {
  const theme = useTheme()
  const [width, setWidth] = useState(1)
  const [isDragging, setIsDragging] = useState(false)
  const percent = durationS > 0 ? clamp(positionS / durationS, 0, 1) * 100 : 0

  const seekToTouch = ({ nativeEvent }) => onSeek(clamp(nativeEvent.locationX / width, 0, 1) * durationS)

  // Returning true keeps the page from scrolling during the drag.
  function startDrag (event) {
    setIsDragging(true)
    seekToTouch(event)
    return true
  }

  function adjustPosition ({ nativeEvent }) {
    const stepS = (nativeEvent.actionName === 'increment' ? durationS : -durationS) / ADJUSTMENT_STEP_COUNT
    onSeek(clamp(positionS + stepS, 0, durationS))
  }

  return (
    <View
      accessible
      accessibilityRole='adjustable'
      accessibilityLabel='Playback position'
      accessibilityValue={{ text: `${formatDuration(positionS)} of ${formatDuration(durationS)}` }}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={adjustPosition}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={seekToTouch}
      onResponderRelease={() => setIsDragging(false)}
      onResponderTerminate={() => setIsDragging(false)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: theme.borderStrong }]}>
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.text }]} />
        <View style={[styles.playhead, { left: `${percent}%`, backgroundColor: isDragging ? theme.accent : theme.text }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 2, pointerEvents: 'none' },
  fill: { height: 2 },
  playhead: { position: 'absolute', top: -8, width: 4, height: 18, marginLeft: -2 }
})
