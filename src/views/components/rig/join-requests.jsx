import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'
import { admitDevice, declineDevice } from '#core/rig/rig-actions.js'
import { SPACING } from '#styles/spacing.js'
import { PreviewMessage } from '#views/components/capture/preview-message.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

export const selectIsRigFull = (state) => state.rig.members.length >= MAX_DEVICE_COUNT

function selectRequestSummary ({ rig: { requests } }) {
  if (requests.length === 0) return null
  return requests.length === 1 ? `${requests[0].displayName} wants to join` : `${requests.length} phones want to join`
}

function JoinRequest ({ device }) {
  const dispatch = useDispatch()
  const isRigFull = useSelector(selectIsRigFull)
  return (
    <View style={styles.request}>
      <View accessible style={styles.device}>
        <Text variant='bodyBold'>{device.displayName}</Text>
        <Text variant='detail' color='textSecondary'>{device.model}</Text>
      </View>
      <View style={styles.actions}>
        <Button label='Decline' accessibilityLabel={`Decline ${device.displayName}`} onPress={() => dispatch(declineDevice(device.id))} style={styles.action} />
        <Button label='Admit' accessibilityLabel={`Admit ${device.displayName}`} variant='strong' isDisabled={isRigFull} onPress={() => dispatch(admitDevice(device.id))} style={styles.action} />
      </View>
    </View>
  )
}

export function JoinRequests () {
  const requests = useSelector((state) => state.rig.requests)
  useAnnouncement(useSelector(selectRequestSummary))
  return requests.length > 0 && (
    <Section title='Waiting to join'>
      {requests.map((device) => <JoinRequest key={device.id} device={device} />)}
    </Section>
  )
}

// Over the preview, where `onPress` leads to JoinRequests.
export function JoinRequestMessage ({ onPress }) {
  const summary = useSelector(selectRequestSummary)
  return summary !== null && <PreviewMessage icon='phone' text={summary} onPress={() => onPress()} />
}

const styles = StyleSheet.create({
  request: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  device: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' },
  action: { paddingHorizontal: SPACING.md }
})
