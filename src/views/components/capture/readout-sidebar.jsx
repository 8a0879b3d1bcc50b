// In landscape, the readouts stand beside the preview, in four groups that share the spare height equally.

import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { AudioMeter } from '#views/components/capture/audio-meter.jsx'
import { DeviceReadout } from '#views/components/capture/device-readout.jsx'
import { FormatReadout } from '#views/components/capture/format-readout.jsx'
import { SyncPanel } from '#views/components/capture/sync-panel.jsx'
import { TakeTimer } from '#views/components/capture/take-timer.jsx'
import { TakeTitle } from '#views/components/capture/take-title.jsx'
import { ValueBar } from '#views/components/capture/value-bar.jsx'

const SIDEBAR_WIDTH = 216

// `children` go under the timer.
export function ReadoutSidebar ({ onExit, onSelectControl, onOpenSync, children }) {
  const theme = useTheme()
  const dividedGroupStyle = [styles.group, { borderTopWidth: BORDER_WIDTH, borderColor: theme.border }]
  return (
    <View style={styles.sidebar}>
      <View style={styles.group}>
        <TakeTitle onExit={onExit} style={styles.title} />
        <View style={styles.take}>
          <TakeTimer isLarge />
          {children}
        </View>
      </View>
      <View style={dividedGroupStyle}>
        <SyncPanel isVertical onPress={onOpenSync} />
      </View>
      <View style={dividedGroupStyle}>
        <ValueBar hasTwoRows onSelect={onSelectControl} />
      </View>
      <View style={dividedGroupStyle}>
        <FormatReadout onSelect={onSelectControl} style={styles.format} />
        <View style={styles.device}>
          <DeviceReadout />
          <AudioMeter />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, paddingRight: SPACING.xs },
  group: { flexGrow: 1, justifyContent: 'center' },
  title: { paddingRight: SPACING.md },
  take: { paddingLeft: SPACING.md, paddingBottom: SPACING.xs },
  format: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  device: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.md }
})
