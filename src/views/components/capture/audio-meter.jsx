import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'

// A segment is lit from its peak level in dBFS.
const SEGMENT_LEVELS_DB = [-60, -54, -48, -42, -36, -30, -24, -18, -12, -9, -6, -3, -1]
const LOUD_LEVEL_DB = -9
const NEAR_CLIPPING_LEVEL_DB = -3

function getSegmentColor (segmentLevelDb, levelDb) {
  if (levelDb === null || levelDb < segmentLevelDb) return 'border'
  if (segmentLevelDb >= NEAR_CLIPPING_LEVEL_DB) return 'error'
  return segmentLevelDb >= LOUD_LEVEL_DB ? 'warning' : 'success'
}

export function AudioMeter () {
  const theme = useTheme()
  const levelDb = useSelector(({ capture }) => capture.audioLevelDb === null ? null : Math.round(capture.audioLevelDb))
  return (
    <View accessible accessibilityLabel='Microphone level' aria-valuetext={levelDb === null ? 'No signal' : `${levelDb} decibels`} style={styles.meter}>
      <ReadoutText variant='caption' color='textSecondary' style={styles.label}>Mic</ReadoutText>
      {SEGMENT_LEVELS_DB.map((segmentLevelDb) => <View key={segmentLevelDb} style={[styles.segment, { backgroundColor: theme[getSegmentColor(segmentLevelDb, levelDb)] }]} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  label: { marginRight: SPACING.xs },
  segment: { width: 3, height: 10 }
})
