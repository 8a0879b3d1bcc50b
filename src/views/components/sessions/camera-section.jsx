import { StyleSheet, View } from 'react-native'

import { CONTROL_LABELS, formatControlValue } from '#core/camera/control-format.js'
import { SPACING } from '#styles/spacing.js'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { formatResolution } from '#views/format/camera-format.js'
import { joinDetails, joinSpoken } from '#views/format/text-format.js'

const SHORT_LABELS = { iso: 'ISO', shutterS: 'Shutter', wbK: 'WB', tint: 'Tint', focus: 'Focus', evBias: 'EV' }

// The values that the camera applied. Under auto focus, the focus shown is where the lens was.
export function CameraSection ({ settings }) {
  const values = { ...settings, focus: settings.focus ?? settings.lensPosition }
  const options = joinDetails([settings.parityLocked && 'Parity', settings.depthOn && 'Depth', settings.matteOn && 'Matte', settings.logProfile && 'Log'])
  return (
    <Section title='Camera'>
      <View style={styles.grid}>
        {Object.entries(SHORT_LABELS).map(([name, label]) => {
          const valueText = formatControlValue(name, values[name])
          return (
            <View key={name} accessible accessibilityLabel={joinSpoken([CONTROL_LABELS[name], valueText])} style={styles.cell}>
              <Text variant='label' color='textSecondary'>{label}</Text>
              <Text variant='bodyBold'>{valueText}</Text>
            </View>
          )
        })}
      </View>
      <Row label='Format' value={joinDetails([formatResolution(settings), formatControlValue('fps', settings.fps)])} />
      <Row label='Focus mode' value={settings.focus === null ? 'Auto' : 'Manual'} />
      <Row label='Options' value={options || 'None'} />
    </Section>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  cell: { minWidth: '33%', gap: SPACING.xxs }
})
