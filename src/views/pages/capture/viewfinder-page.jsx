// The viewfinder of Solo, the leader and a follower. PreviewArea has the same position in the tree in every layout,
// so that rotating the phone or opening the control sheet never remounts the camera preview.

import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { CameraReadouts } from '#views/components/capture/camera-readouts.jsx'
import { CaptureMessages } from '#views/components/capture/capture-messages.jsx'
import { ControlSheet } from '#views/components/capture/control-sheet.jsx'
import { PreTakeDialog } from '#views/components/capture/pre-take-dialog.jsx'
import { PreviewArea } from '#views/components/capture/preview-area.jsx'
import { ReadoutSidebar } from '#views/components/capture/readout-sidebar.jsx'
import { READOUT_FONT_SCALE } from '#views/components/capture/readout-text.jsx'
import { TransportBar } from '#views/components/capture/transport-bar.jsx'
import { useViewfinderExit } from '#views/components/capture/use-viewfinder-exit.jsx'
import { ViewfinderAnnouncements } from '#views/components/capture/viewfinder-announcements.jsx'
import { ViewfinderHeader } from '#views/components/capture/viewfinder-header.jsx'
import { WarningBanner } from '#views/components/capture/warning-banner.jsx'
import { MaxFontScaleContext } from '#views/components/common/text.jsx'
import { FollowerPrompt, FollowerStatus, FollowerStatusTitle } from '#views/components/rig/follower-status.jsx'
import { JoinRequestMessage } from '#views/components/rig/join-requests.jsx'
import { PhoneStrip } from '#views/components/rig/phone-strip.jsx'
import { RigSheet } from '#views/components/rig/rig-sheet.jsx'

function Viewfinder ({ mode }) {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const { exitViewfinder, exitDialog } = useViewfinderExit()
  // The control that the sheet shows, or null while it is closed.
  const [controlName, setControlName] = useState(null)
  // The `initialDeviceId` of RigSheet in an object, or null while it is closed.
  const [rigSheet, setRigSheet] = useState(null)

  const isLandscape = frame.width > frame.height
  const isFollower = mode === 'follower'
  const isSheetOpen = controlName !== null
  const hasSidebar = isLandscape && !isSheetOpen
  const selectControl = isFollower ? undefined : setControlName
  const openRigSheet = useCallback((initialDeviceId = null) => setRigSheet({ initialDeviceId }), [])
  const safeAreaStyle = { paddingTop: Math.max(insets.top, SPACING.sm), paddingRight: insets.right, paddingBottom: Math.max(insets.bottom, SPACING.sm), paddingLeft: insets.left }

  return (
    <View style={[styles.fill, isLandscape && styles.landscape, safeAreaStyle, { backgroundColor: theme.surface }]}>
      {hasSidebar && (
        <ReadoutSidebar onExit={exitViewfinder} onSelectControl={selectControl} onOpenSync={openRigSheet}>
          {isFollower && <FollowerStatusTitle variant='detail' />}
        </ReadoutSidebar>
      )}
      <View style={styles.fill}>
        {!hasSidebar && <ViewfinderHeader isNarrow={isLandscape} onExit={exitViewfinder} onOpenSync={openRigSheet} />}
        <PreviewArea isLandscape={isLandscape} banner={<WarningBanner />}>
          <CaptureMessages />
          <JoinRequestMessage onPress={openRigSheet} />
          {isFollower && isLandscape && <FollowerPrompt />}
        </PreviewArea>
        {mode === 'leader' && !isSheetOpen && <PhoneStrip onSelect={openRigSheet} />}
        {!isLandscape && !isSheetOpen && <CameraReadouts onSelectControl={selectControl} />}
        {isFollower && !isLandscape && <FollowerStatus />}
      </View>
      {!isFollower && !isSheetOpen && <TransportBar isVertical={isLandscape} onOpenControls={() => setControlName('iso')} />}
      {isSheetOpen && <ControlSheet controlName={controlName} isLandscape={isLandscape} onSelect={setControlName} onClose={() => setControlName(null)} />}
      {rigSheet !== null && <RigSheet {...rigSheet} onClose={() => setRigSheet(null)} />}
      <PreTakeDialog />
      {exitDialog}
      <ViewfinderAnnouncements />
    </View>
  )
}

// The route outlives its mode by one render.
export function ViewfinderPage () {
  const mode = useSelector((state) => state.capture.mode)
  if (mode === null) return null
  return <MaxFontScaleContext value={READOUT_FONT_SCALE}><Viewfinder mode={mode} /></MaxFontScaleContext>
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row' }
})
