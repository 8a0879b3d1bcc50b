import { StyleSheet, View } from 'react-native'

import { CONTROL_LABELS, formatControlValue } from '#core/camera/control-format.js'
import { SPACING } from '#styles/spacing.js'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { RULER_CONTROL_NAMES, SHORT_CONTROL_LABELS, formatVideoFormat, getAppliedValue, getOptionLabels } from '#views/format/camera-format.js'
import { joinDetails, joinSpoken } from '#views/format/text-format.js'

// The settings that a camera applied, or null for one that is not running. `children` are the section's first rows.
export function CameraSection ({ applied, children }) {
  return (
    <Section title='Camera'>
      {children}
      <View style={styles.grid}>
        {RULER_CONTROL_NAMES.map((name) => {
          const valueText = formatControlValue(name, getAppliedValue(applied, name))
          return (
            <View key={name} accessible accessibilityLabel={joinSpoken([CONTROL_LABELS[name], valueText])} style={styles.cell}>
              <Text variant='label' color='textSecondary'>{SHORT_CONTROL_LABELS[name]}</Text>
              <Text variant='bodyBold'>{valueText}</Text>
            </View>
          )
        })}
      </View>
      {applied && <Row label='Format' value={formatVideoFormat(applied)} />}
      {applied && <Row label='Focus mode' value={applied.focus === null ? 'Auto' : 'Manual'} />}
      {applied && <Row label='Options' value={joinDetails(getOptionLabels(applied)) || 'None'} />}
    </Section>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, paddingVertical: SPACING.md },
  cell: { minWidth: '33%', gap: SPACING.xxs }
})
