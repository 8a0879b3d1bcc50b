// The whole recorded frame, as large as the free space allows, with messages on top of it.

import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { clamp } from '#core/common/math.js'
import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { CameraStatus } from '#views/components/capture/camera-status.jsx'
import { MaxFontScaleContext } from '#views/components/common/text.jsx'
import { usePlatform } from '#views/hooks/use-platform.js'

const DEFAULT_SENSOR_ASPECT_RATIO = 4 / 3
const RECORDING_BORDER_WIDTH = 4
// Messages overhang a frame that is narrower than this.
const MIN_OVERLAY_WIDTH = 344

// The last ratio holds while the camera restarts, so that the frame does not jump.
function useSensorAspectRatio () {
  const selectRatio = ({ camera: { applied } }) => applied && applied.width / applied.height
  return useSelector(selectRatio, (previousRatio, ratio) => ratio === null || ratio === previousRatio) ?? DEFAULT_SENSOR_ASPECT_RATIO
}

// It has no props and reads no store state, so it renders once.
const Preview = memo(function Preview () {
  const { CameraPreview } = usePlatform()
  return <CameraPreview style={StyleSheet.absoluteFill} />
})

function ThirdsGrid () {
  const { text } = useTheme()
  return (
    <>
      <View style={[styles.third, styles.middleColumn, { borderColor: text }]} />
      <View style={[styles.third, styles.middleRow, { borderColor: text }]} />
    </>
  )
}

// The hairline marks the edge of the frame in a dark scene.
function FrameBorder () {
  const theme = useTheme()
  const isRecording = useSelector((state) => state.capture.take.isLocalRecording)
  return isRecording
    ? <View testID='recording-border' style={[StyleSheet.absoluteFill, { borderWidth: RECORDING_BORDER_WIDTH, borderColor: theme.accent }]} />
    : <View style={[StyleSheet.absoluteFill, { borderWidth: StyleSheet.hairlineWidth, borderColor: theme.border }]} />
}

// `banner` is drawn at the top and `children` at the bottom.
export function PreviewArea ({ isLandscape, banner, children }) {
  const theme = useTheme()
  const [areaSize, setAreaSize] = useState({ width: 0, height: 0 })
  const sensorAspectRatio = useSensorAspectRatio()
  const aspectRatio = isLandscape ? sensorAspectRatio : 1 / sensorAspectRatio
  const frameWidth = Math.min(areaSize.width, areaSize.height * aspectRatio)
  const frameHeight = frameWidth / aspectRatio
  const overlayWidth = clamp(MIN_OVERLAY_WIDTH, frameWidth, areaSize.width)

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setAreaSize(nativeEvent.layout)}>
      <View testID='preview-frame' accessibilityIgnoresInvertColors style={{ width: frameWidth, height: frameHeight, backgroundColor: theme.surfaceSunken }}>
        <Preview />
        <ThirdsGrid />
        <FrameBorder />
      </View>
      <CameraStatus />
      <View style={[styles.overlay, { width: overlayWidth, height: frameHeight }]}>
        <View>{banner}</View>
        <View style={styles.messages}>
          <MaxFontScaleContext value={MAX_FONT_SCALE.chrome}>{children}</MaxFontScaleContext>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  third: { position: 'absolute', opacity: 0.2 },
  middleColumn: { top: 0, bottom: 0, left: '33.33%', right: '33.33%', borderLeftWidth: StyleSheet.hairlineWidth, borderRightWidth: StyleSheet.hairlineWidth },
  middleRow: { left: 0, right: 0, top: '33.33%', bottom: '33.33%', borderTopWidth: StyleSheet.hairlineWidth, borderBottomWidth: StyleSheet.hairlineWidth },
  overlay: { position: 'absolute', justifyContent: 'space-between', gap: SPACING.sm, padding: SPACING.sm },
  messages: { alignItems: 'center', gap: SPACING.xs }
})
