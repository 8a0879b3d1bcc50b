// The body of the detail page for a package whose session.json could be read.

import { useState } from 'react'

import { NS_PER_S } from '#core/common/units.js'
import { CameraSection } from '#views/components/camera/camera-section.jsx'
import { DeviceSheet } from '#views/components/sessions/device-sheet.jsx'
import { RecoverySection } from '#views/components/sessions/recovery-section.jsx'
import { findDevice, getDeviceName } from '#views/components/sessions/session-devices.js'
import { SessionHeading } from '#views/components/sessions/session-heading.jsx'
import { SessionPlayer } from '#views/components/sessions/session-player.jsx'
import { SessionStatus } from '#views/components/sessions/session-status.jsx'
import { StillsGallery } from '#views/components/sessions/stills-gallery.jsx'
import { SyncReport } from '#views/components/sessions/sync-report.jsx'
import { TimingSection } from '#views/components/sessions/timing-section.jsx'
import { TracksSection } from '#views/components/sessions/tracks-section.jsx'
import { WarningsSection } from '#views/components/sessions/warnings-section.jsx'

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
      <CameraSection applied={session.settings} />
      {openDevice && <DeviceSheet session={session} device={openDevice} onClose={() => setOpenDeviceId(null)} />}
    </>
  )
}
