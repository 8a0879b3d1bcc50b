// The controls take their space from the preview instead of covering it, so the sync panel and the whole frame stay visible.

import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { ControlEditor } from '#views/components/capture/control-editor.jsx'
import { FormatControls } from '#views/components/capture/format-controls.jsx'
import { ValueBar } from '#views/components/capture/value-bar.jsx'
import { PanelTitle } from '#views/components/common/overlay-panel.jsx'
import { TextButton } from '#views/components/common/text-button.jsx'
import { MaxFontScaleContext } from '#views/components/common/text.jsx'
import { RULER_CONTROL_NAMES } from '#views/format/camera-format.js'

// `controlName` is one of RULER_CONTROL_NAMES, or `fps` for the format controls alone.
export function ControlSheet ({ controlName, isLandscape, onSelect, onClose }) {
  const theme = useTheme()
  // The sheet extends under the home indicator, and its content scrolls clear of it.
  const insets = useSafeAreaInsets()
  const isLeader = useSelector((state) => state.capture.mode === 'leader')
  const scrollRef = useRef(null)
  // The scroll view would otherwise cancel a drag of the ruler that strays vertically.
  const [isDragging, setIsDragging] = useState(false)

  useEffect(() => { scrollRef.current.scrollTo({ y: 0, animated: false }) }, [controlName])

  return (
    <View onAccessibilityEscape={onClose} style={[isLandscape ? styles.sideSheet : styles.bottomSheet, { borderColor: theme.border, marginBottom: -insets.bottom }]}>
      <View style={styles.header}>
        <PanelTitle variant='label' color='textSecondary'>{isLeader ? 'Controls · Whole rig' : 'Controls'}</PanelTitle>
        <TextButton label='Done' variant='bodyBold' onPress={onClose} />
      </View>
      <ValueBar selectedName={controlName} onSelect={onSelect} />
      <ScrollView
        ref={scrollRef}
        scrollEnabled={!isDragging}
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE.content}>
          {RULER_CONTROL_NAMES.includes(controlName) && <ControlEditor key={controlName} name={controlName} isDragging={isDragging} onDraggingChange={setIsDragging} />}
          <FormatControls />
        </MaxFontScaleContext>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  bottomSheet: { height: '56%', borderTopWidth: BORDER_WIDTH },
  sideSheet: { width: '50%', minWidth: 344, maxWidth: 400, borderLeftWidth: BORDER_WIDTH },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.base, marginBottom: -SPACING.xs },
  scroll: { marginTop: SPACING.sm },
  content: { paddingHorizontal: SPACING.base }
})
