import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { formatPercent, formatSize } from '#views/format/number-format.js'
import { THERMAL_LABELS } from '#views/format/status-labels.js'

export function DeviceReadout ({ style }) {
  const freeStorage = useSelector((state) => formatSize(state.device.freeBytes))
  const battery = useSelector((state) => formatPercent(state.device.batteryPct))
  const thermal = useSelector((state) => THERMAL_LABELS[state.device.thermal])
  return (
    <View accessible accessibilityLabel={`${freeStorage} free, battery ${battery}, temperature ${thermal.label}`} style={style}>
      <ReadoutText variant='detail'>{freeStorage} free</ReadoutText>
      <ReadoutText variant='caption' color={thermal.color}>{battery} · {thermal.label}</ReadoutText>
    </View>
  )
}
