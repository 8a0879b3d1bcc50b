// In landscape, the readouts stand beside the preview. The timer and the sync panel are pinned; the rest scrolls.

import { ScrollView, StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { FormatLine } from '#views/components/capture/format-line.jsx'
import { SyncPanel } from '#views/components/capture/sync-panel.jsx'
import { ValueBar } from '#views/components/capture/value-bar.jsx'
import { DeviceReadout, TakeTimer, TakeTitle } from '#views/components/capture/viewfinder-header.jsx'

const RAIL_WIDTH = 212

// `children` go under the timer.
export function InfoRail ({ onExit, onSelectControl, onOpenSync, children }) {
  return (
    <View style={styles.rail}>
      <TakeTitle onExit={onExit} style={styles.title} />
      <View style={styles.timer}>
        <TakeTimer />
      </View>
      {children}
      <SyncPanel isVertical onPress={onOpenSync} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ValueBar hasTwoRows onSelect={onSelectControl} />
        <FormatLine isVertical onSelect={onSelectControl} />
        <DeviceReadout style={styles.device} />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH },
  title: { paddingRight: SPACING.md },
  timer: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  content: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: SPACING.xs },
  device: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.md }
})
