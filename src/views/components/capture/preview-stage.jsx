// The whole recorded frame, as large as the free space allows, with messages on top of it.

import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { CameraStatus, MeteringMessage } from '#views/components/capture/camera-status.jsx'
import { usePlatform } from '#views/hooks/use-platform.js'

const DEFAULT_SENSOR_ASPECT_RATIO = 4 / 3
const RECORDING_BORDER_WIDTH = 4

const selectSensorAspectRatio = ({ camera: { applied } }) => applied ? applied.width / applied.height : DEFAULT_SENSOR_ASPECT_RATIO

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

function RecordingBorder () {
  const theme = useTheme()
  const isRecording = useSelector((state) => state.capture.take.isLocalRecording)
  return isRecording && <View testID='recording-border' style={[StyleSheet.absoluteFill, styles.recordingBorder, { borderColor: theme.accent }]} />
}

// `banner` is drawn at the top and `children` at the bottom.
export function PreviewStage ({ isLandscape, banner, children }) {
  const theme = useTheme()
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 })
  const sensorAspectRatio = useSelector(selectSensorAspectRatio)
  const aspectRatio = isLandscape ? sensorAspectRatio : 1 / sensorAspectRatio
  const frameWidth = Math.min(stageSize.width, stageSize.height * aspectRatio)

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
      <View accessibilityIgnoresInvertColors style={{ width: frameWidth, height: frameWidth / aspectRatio, backgroundColor: theme.surfaceSunken }}>
        <Preview />
        <ThirdsGrid />
      </View>
      <CameraStatus />
      <RecordingBorder />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View>{banner}</View>
        <View style={styles.messages}>
          <MeteringMessage />
          {children}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  third: { position: 'absolute', opacity: 0.2 },
  middleColumn: { top: 0, bottom: 0, left: '33.33%', right: '33.33%', borderLeftWidth: StyleSheet.hairlineWidth, borderRightWidth: StyleSheet.hairlineWidth },
  middleRow: { left: 0, right: 0, top: '33.33%', bottom: '33.33%', borderTopWidth: StyleSheet.hairlineWidth, borderBottomWidth: StyleSheet.hairlineWidth },
  recordingBorder: { borderWidth: RECORDING_BORDER_WIDTH },
  overlay: { justifyContent: 'space-between', gap: SPACING.sm, padding: SPACING.sm },
  messages: { alignItems: 'center', gap: SPACING.xs }
})
