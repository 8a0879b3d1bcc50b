// The body of the detail page for a package whose session.json could be read.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { NS_PER_S } from '#core/common/units.js'
import { SPACING } from '#styles/spacing.js'
import { Badge } from '#views/components/common/badge.jsx'
import { Text } from '#views/components/common/text.jsx'
import { CameraSection } from '#views/components/sessions/camera-section.jsx'
import { DeviceSheet } from '#views/components/sessions/device-sheet.jsx'
import { RecoverySection } from '#views/components/sessions/package-section.jsx'
import { findDevice, getDeviceName } from '#views/components/sessions/session-devices.js'
import { SessionPlayer } from '#views/components/sessions/session-player.jsx'
import { SessionStatus } from '#views/components/sessions/session-status.jsx'
import { formatEntrySize, getEntryTitle } from '#views/components/sessions/session-summary.js'
import { StillsGallery } from '#views/components/sessions/stills-gallery.jsx'
import { SyncReport } from '#views/components/sessions/sync-report.jsx'
import { TimingSection } from '#views/components/sessions/timing-section.jsx'
import { TracksSection } from '#views/components/sessions/tracks-section.jsx'
import { WarningsSection } from '#views/components/sessions/warnings-section.jsx'
import { SESSION_STATE_BADGES } from '#views/format/session-words.js'
import { joinDetails } from '#views/format/text-format.js'
import { formatDay, formatTimeOfDay } from '#views/format/time-format.js'
import { usePlatform } from '#views/hooks/use-platform.js'

export function SessionHeading ({ entry, session }) {
  const { clock } = usePlatform()
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <Text variant='title' accessibilityRole='header' style={styles.title}>{getEntryTitle(entry)}</Text>
        <Badge {...SESSION_STATE_BADGES[entry.state]} style={styles.badge} />
      </View>
      {session && (
        <Text variant='detail' color='textSecondary'>
          {joinDetails([`${formatDay(session.startedAtUtc, clock.getUtcMs())} ${formatTimeOfDay(session.startedAtUtc)}`, formatEntrySize(entry), session.rigName ?? 'Solo'])}
        </Text>
      )}
    </View>
  )
}

export function SessionContent ({ entry, detail: { session, posterUri, videoUri, stills, timeline }, onOpenStill }) {
  const [openDeviceId, setOpenDeviceId] = useState(null)
  const openDevice = findDevice(session, openDeviceId)
  const isTake = session.kind === 'take'
  return (
    <>
      {(posterUri || videoUri) && <SessionPlayer key={videoUri} posterUri={posterUri} videoUri={videoUri} durationS={(timeline?.durationNs ?? entry.durationNs ?? 0) / NS_PER_S} />}
      <SessionHeading entry={entry} session={session} />
      <SessionStatus session={session} />
      {isTake && session.rigId !== null && <SyncReport session={session} onOpenDevice={setOpenDeviceId} />}
      {stills.length > 0 && <StillsGallery session={session} stills={stills} onOpenStill={onOpenStill} />}
      {isTake && <TracksSection title={`${getDeviceName(session, session.deviceId)} · This phone`} session={session} deviceId={session.deviceId} />}
      {isTake && session.state !== 'failed' && timeline !== null && <TimingSection session={session} timeline={timeline} />}
      {session.warnings.length > 0 && <WarningsSection warnings={session.warnings} />}
      {session.state === 'recovered' && session.recovery && <RecoverySection recovery={session.recovery} />}
      <CameraSection settings={session.settings} />
      {openDevice && <DeviceSheet session={session} device={openDevice} onClose={() => setOpenDeviceId(null)} />}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  title: { flex: 1 },
  badge: { marginTop: 3 }
})
