// In portrait, the camera's values, its format and the audio level stand below the preview.

import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE, SPACING } from '#styles/spacing.js'
import { AudioMeter } from '#views/components/capture/audio-meter.jsx'
import { FormatReadout } from '#views/components/capture/format-readout.jsx'
import { ValueBar } from '#views/components/capture/value-bar.jsx'

const FORMAT_LINE_HEIGHT = 20
// The format's target extends this far below its line, over the gap and the empty top edge of the next bar.
const TARGET_OVERHANG = MIN_TARGET_SIZE - FORMAT_LINE_HEIGHT

export function CameraReadouts ({ onSelectControl }) {
  return (
    <>
      <ValueBar onSelect={onSelectControl} />
      <View style={styles.formatLine}>
        <FormatReadout onSelect={onSelectControl} style={styles.format} />
        <View style={styles.meter}><AudioMeter /></View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  formatLine: { height: MIN_TARGET_SIZE, flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.base, marginBottom: SPACING.sm - TARGET_OVERHANG },
  format: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: TARGET_OVERHANG },
  meter: { height: FORMAT_LINE_HEIGHT, justifyContent: 'center' }
})
