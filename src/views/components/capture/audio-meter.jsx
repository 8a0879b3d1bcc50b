import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Icon } from '#views/components/common/icon.jsx'

// A segment is lit from its peak level in dBFS.
const SEGMENT_LEVELS_DB = [-60, -54, -48, -42, -36, -30, -24, -18, -12, -6, -3, -1]
const LOUD_LEVEL_DB = -6
const NEAR_CLIPPING_LEVEL_DB = -3

// The level of the highest lit segment, or -Infinity. It changes less often than the measured level.
const selectLitLevelDb = ({ capture: { audioLevelDb } }) => Math.max(...SEGMENT_LEVELS_DB.filter((levelDb) => audioLevelDb !== null && levelDb <= audioLevelDb))

function getLitColor (levelDb) {
  if (levelDb >= NEAR_CLIPPING_LEVEL_DB) return 'error'
  return levelDb >= LOUD_LEVEL_DB ? 'warning' : 'success'
}

const Segment = memo(function Segment ({ color }) {
  const theme = useTheme()
  return <View style={[styles.segment, { backgroundColor: theme[color] }]} />
})

export function AudioMeter () {
  const litLevelDb = useSelector(selectLitLevelDb)
  return (
    <View accessible accessibilityLabel='Microphone level' aria-valuetext={litLevelDb === -Infinity ? 'No signal' : `Above ${litLevelDb} decibels`} style={styles.meter}>
      <Icon name='microphone' size={12} color='textSecondary' />
      <View style={styles.segments}>
        {SEGMENT_LEVELS_DB.map((levelDb) => <Segment key={levelDb} color={levelDb <= litLevelDb ? getLitColor(levelDb) : 'border'} />)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  segments: { flexDirection: 'row', gap: 1 },
  segment: { width: 3, height: 10 }
})
