import { useSelector } from 'react-redux'

import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { formatSize } from '#views/format/number-format.js'
import { THERMAL_LABELS } from '#views/format/status-labels.js'

export function ThisPhoneSection () {
  const displayName = useSelector((state) => state.settings.displayName)
  const hasDepth = useSelector((state) => state.device.hasDepth)
  const freeStorage = useSelector((state) => formatSize(state.device.freeBytes))
  const thermal = useSelector((state) => THERMAL_LABELS[state.device.thermal])
  return (
    <Section title='This phone'>
      <Row label='Name' value={displayName} />
      <Row label='Depth' value={hasDepth ? 'LiDAR' : 'No sensor'} />
      <Row label='Free storage' value={freeStorage} />
      <Row label='Temperature' value={thermal.label} valueColor={thermal.color} />
    </Section>
  )
}
