// The join code, the requests and the members of the leader's rig.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'
import { SPACING } from '#styles/spacing.js'
import { Notice } from '#views/components/common/notice.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { JoinCodeCard } from '#views/components/rig/join-code-card.jsx'
import { JoinRequests, selectIsRigFull } from '#views/components/rig/join-requests.jsx'
import { MemberRow } from '#views/components/rig/member-row.jsx'
import { selectIsRigRecording } from '#views/components/rig/member-status.js'

function MemberList ({ isPaused, onSelectMember }) {
  const members = useSelector((state) => state.rig.members, (previous, next) => isPaused || previous === next)
  const isRigRecording = useSelector(selectIsRigRecording)
  return (
    <Section title={`Phones ${members.length} of ${MAX_DEVICE_COUNT}`}>
      {members.map((member) => <MemberRow key={member.device.id} member={member} isRigRecording={isRigRecording} onSelect={onSelectMember} />)}
      {members.length === 1 && (
        <Text variant='detail' color='textSecondary' style={styles.hint}>On each other phone, tap Join a rig and enter the code. It then asks to be admitted here.</Text>
      )}
    </Section>
  )
}

// `isPaused` stops the readouts of a roster that is covered, which would otherwise render four times a second.
export function RigRoster ({ isPaused = false, onSelectMember }) {
  const isRigFull = useSelector(selectIsRigFull)
  return (
    <View style={styles.roster}>
      <JoinCodeCard />
      {isRigFull && <Notice tone='info' message='The rig is full. Remove a phone to admit another.' />}
      <JoinRequests />
      <MemberList isPaused={isPaused} onSelectMember={onSelectMember} />
    </View>
  )
}

const styles = StyleSheet.create({
  roster: { gap: SPACING.base },
  hint: { paddingVertical: SPACING.md }
})
