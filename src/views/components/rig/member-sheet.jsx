import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { removeDevice } from '#core/rig/rig-actions.js'
import { SPACING } from '#styles/spacing.js'
import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { TextButton } from '#views/components/common/text-button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { MemberDetails } from '#views/components/rig/member-details.jsx'
import { selectMember } from '#views/components/rig/member-status.js'

function RemoveDialog ({ member, onCancel }) {
  const dispatch = useDispatch()
  const { id, displayName } = member.device
  const footageText = member.takeStatus === 'idle' ? 'keeps the takes that it recorded' : 'stops recording and keeps its footage'
  return (
    <Dialog
      title='Remove this phone?'
      message={`${displayName} ${footageText}. It needs the join code to come back.`}
      actions={[{ label: 'Cancel', variant: 'strong', onPress: onCancel }, { label: 'Remove', variant: 'danger', onPress: () => dispatch(removeDevice(id)) }]}
      onClose={onCancel}
    />
  )
}

// One member of the leader's rig. It closes when that phone is no longer a member.
export function MemberSheet ({ deviceId, onClose }) {
  const member = useSelector((state) => selectMember(state, deviceId))
  const [isConfirming, setIsConfirming] = useState(false)
  const hasLeft = member === undefined

  useEffect(() => {
    if (hasLeft) onClose()
  }, [hasLeft, onClose])

  if (hasLeft) return null
  if (isConfirming) return <RemoveDialog member={member} onCancel={() => setIsConfirming(false)} />
  return (
    <BottomSheet title={member.isLeader ? 'Leader · This phone' : 'Follower'} onClose={onClose}>
      <View style={styles.header}>
        <Text variant='title' accessibilityRole='header' style={styles.name}>{member.device.displayName}</Text>
        {!member.isLeader && <TextButton label='Remove' accessibilityLabel={`Remove ${member.device.displayName}`} color='error' onPress={() => setIsConfirming(true)} />}
      </View>
      <MemberDetails member={member} />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.base, marginBottom: SPACING.sm },
  name: { flex: 1 }
})
