// The readouts above the preview: in portrait, and beside the control sheet in landscape.

import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { DeviceReadout } from '#views/components/capture/device-readout.jsx'
import { SyncPanel } from '#views/components/capture/sync-panel.jsx'
import { TakeTimer } from '#views/components/capture/take-timer.jsx'
import { TakeTitle } from '#views/components/capture/take-title.jsx'

// `isNarrow` leaves out the device readout.
export function ViewfinderHeader ({ isNarrow, onExit, onOpenSync }) {
  const theme = useTheme()
  return (
    <>
      <View style={[styles.line, isNarrow && styles.narrowLine, { borderColor: theme.border }]}>
        <TakeTitle onExit={onExit} style={styles.side} />
        <TakeTimer />
        {!isNarrow && (
          <View style={styles.side}>
            <DeviceReadout style={styles.device} />
          </View>
        )}
      </View>
      <SyncPanel onPress={onOpenSync} />
    </>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, borderBottomWidth: BORDER_WIDTH },
  narrowLine: { paddingRight: SPACING.base },
  side: { flex: 1 },
  device: { alignItems: 'flex-end', paddingRight: SPACING.base }
})
