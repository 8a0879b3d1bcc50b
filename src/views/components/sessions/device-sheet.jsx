// Everything that a session holds about one phone of its rig.

import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { CameraSection } from '#views/components/camera/camera-section.jsx'
import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SyncBadge } from '#views/components/common/sync-badge.jsx'
import { Text } from '#views/components/common/text.jsx'
import { findSyncEntry } from '#views/components/sessions/session-devices.js'
import { formatGap, formatTakePosition } from '#views/components/sessions/session-time.js'
import { TracksSection } from '#views/components/sessions/tracks-section.jsx'
import { formatModel } from '#views/format/camera-format.js'
import { formatNumber } from '#views/format/number-format.js'
import { ROLE_LABELS } from '#views/format/session-labels.js'
import { STOP_REASON_TEXTS, SYNC_METHOD_LABELS } from '#views/format/status-labels.js'
import { joinDetails } from '#views/format/text-format.js'
import { formatInterval, formatOffset } from '#views/format/time-format.js'
import { useTimeUnit } from '#views/hooks/use-time-unit.js'

function MeasurementsSection ({ device, entry }) {
  const timeUnit = useTimeUnit()
  const isFollower = device.role === 'follower'
  return (
    <Section title='Worst during the take'>
      {isFollower && <Row label='Clock offset' value={formatOffset(entry.clockOffsetUs, timeUnit)} />}
      {isFollower && entry.offsetBoundUs !== null && <Row label='Error bound' value={`±${formatInterval(entry.offsetBoundUs, timeUnit)}`} />}
      {isFollower && <Row label='Jitter' value={formatInterval(entry.jitterUs, timeUnit)} />}
      <Row label='Phase error' value={formatOffset(entry.phaseErrorUs, timeUnit)} />
      {entry.lateCommands.map(({ command, latenessUs }, index) => (
        <Row key={index} label={`Late ${command}`} value={formatInterval(latenessUs, timeUnit)} valueColor='warning' />
      ))}
    </Section>
  )
}

function AlignmentSection ({ session, entry }) {
  return (
    <Section title='Alignment'>
      {entry.syncMethods.map(({ method, startRigTimeNs }, index) => (
        <Row key={index} label={SYNC_METHOD_LABELS[method]} value={`From ${formatTakePosition(session, startRigTimeNs)}`} />
      ))}
      {entry.firstRigFrameIndex !== null && <Row label='Rig frames' value={`${formatNumber(entry.firstRigFrameIndex)} to ${formatNumber(entry.lastRigFrameIndex)}`} />}
      <Row label='Dropped frames' value={formatNumber(entry.droppedFrameCount)} valueColor={entry.droppedFrameCount > 0 ? 'error' : 'textSecondary'} />
      {session.gaps.filter((gap) => gap.deviceId === entry.deviceId).map((gap, index) => (
        <Row key={index} label='Lost' value={formatGap(session, gap)} valueColor='warning' />
      ))}
    </Section>
  )
}

export function DeviceSheet ({ session, device, onClose }) {
  const entry = findSyncEntry(session, device.id)
  return (
    <BottomSheet title={joinDetails([ROLE_LABELS[device.role], device.id === session.deviceId && 'This phone'])} onClose={onClose}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.name}>
            <Text variant='title' accessibilityRole='header'>{device.displayName}</Text>
            <Text variant='detail' color='textSecondary'>{formatModel(device)}</Text>
          </View>
          {entry && device.role === 'follower' && <SyncBadge badge={entry.badge} />}
        </View>
        {device.stopReason && device.stopReason !== 'operator' && <Notice message={STOP_REASON_TEXTS[device.stopReason]} />}
        {entry && <MeasurementsSection device={device} entry={entry} />}
        {entry && <AlignmentSection session={session} entry={entry} />}
        <TracksSection title='Tracks' session={session} deviceId={device.id} />
        {device.settings && <CameraSection applied={device.settings} />}
      </View>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.base },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  name: { flex: 1, gap: SPACING.xxs }
})
