// The join code, the requests and the members of the leader's rig.

import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'
import { SPACING } from '#styles/spacing.js'
import { Notice } from '#views/components/common/notice.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { JoinCodeCard } from '#views/components/rig/join-code-card.jsx'
import { JoinRequests, selectIsRigFull } from '#views/components/rig/join-requests.jsx'
import { MemberRow } from '#views/components/rig/member-row.jsx'

function MemberList ({ isPaused, onSelectMember }) {
  const deviceIds = useSelector((state) => state.rig.members.map(({ device }) => device.id), shallowEqual)
  return (
    <Section title={`Phones ${deviceIds.length} of ${MAX_DEVICE_COUNT}`}>
      {deviceIds.map((deviceId) => <MemberRow key={deviceId} deviceId={deviceId} isPaused={isPaused} onSelect={onSelectMember} />)}
      {deviceIds.length === 1 && (
        <Text variant='detail' color='textSecondary' style={styles.hint}>On each other phone, tap Join a rig and enter the code. It then asks to be admitted here.</Text>
      )}
    </Section>
  )
}

// `isPaused` stops the readouts of an overview that is covered.
export function RigOverview ({ isPaused = false, onSelectMember }) {
  const isRigFull = useSelector(selectIsRigFull)
  return (
    <View style={styles.overview}>
      <JoinCodeCard />
      {isRigFull && <Notice tone='info' message='The rig is full. Remove a phone to admit another.' />}
      <JoinRequests />
      <MemberList isPaused={isPaused} onSelectMember={onSelectMember} />
    </View>
  )
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.base },
  hint: { paddingVertical: SPACING.md }
})
