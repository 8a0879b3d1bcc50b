import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { CameraSection } from '#views/components/camera/camera-section.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SyncDetails } from '#views/components/rig/sync-details.jsx'
import { formatModel } from '#views/format/camera-format.js'
import { formatNumber, formatPercent, formatSize } from '#views/format/number-format.js'
import { SYNC_METHOD_LABELS, THERMAL_LABELS } from '#views/format/status-labels.js'
import { joinDetails } from '#views/format/text-format.js'

const PHASE_LABELS = {
  aligned: { label: 'Aligned', color: 'success' },
  aligning: { label: 'Aligning', color: 'warning' },
  unresponsive: { label: 'Not aligned', color: 'error', description: 'The sensor ignores timing requests. Its frames still carry their measured times.' },
  noData: { label: 'No data', color: 'textSecondary' }
}

const CAMERA_LABELS = {
  off: { label: 'Off', color: 'textSecondary' },
  starting: { label: 'Starting', color: 'textSecondary' },
  running: { label: 'Ready', color: 'textSecondary' },
  interrupted: { label: 'Paused', color: 'error' },
  failed: { label: 'Stopped', color: 'error' }
}

function ShutterRow ({ member }) {
  const { label, color, description } = PHASE_LABELS[member.phaseStatus]
  return <Row label='Shutter phase' value={joinDetails([label, member.syncMethod !== 'none' && SYNC_METHOD_LABELS[member.syncMethod]])} valueColor={color} description={description} />
}

function MemberCameraSection ({ member }) {
  const isRecording = member.takeStatus === 'recording'
  const status = isRecording ? { label: 'Recording', color: 'error' } : CAMERA_LABELS[member.cameraStatus]
  return (
    <CameraSection applied={member.applied}>
      {member.status !== 'lost' && <Row label='Status' value={status.label} valueColor={status.color} />}
      {isRecording && <Row label='Dropped frames' value={formatNumber(member.droppedFrameCount)} valueColor={member.droppedFrameCount > 0 ? 'warning' : 'textSecondary'} />}
    </CameraSection>
  )
}

// `member` is an entry of `rig.members`.
export function MemberDetails ({ member }) {
  const { device } = member
  const thermal = THERMAL_LABELS[device.thermal]
  return (
    <View style={styles.details}>
      {member.status === 'lost' && <Notice tone='error' title='Lost' message='A take in progress continues on that phone, and it reconnects by itself. These values are the last that it sent.' />}
      {member.isLeader
        ? <Section title='Sync'><Row label='Clock' value='Reference' description='Every other phone is measured against this one.' /><ShutterRow member={member} /></Section>
        : <SyncDetails sync={member.sync}><ShutterRow member={member} /></SyncDetails>}
      <Section title='Phone'>
        <Row label='Model' value={formatModel(device)} />
        <Row label='Battery' value={formatPercent(device.batteryPct)} />
        <Row label='Free storage' value={formatSize(device.freeBytes)} />
        <Row label='Temperature' value={thermal.label} valueColor={thermal.color} />
      </Section>
      <MemberCameraSection member={member} />
    </View>
  )
}

const styles = StyleSheet.create({
  details: { gap: SPACING.base }
})
