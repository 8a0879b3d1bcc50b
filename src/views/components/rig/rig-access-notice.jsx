import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { checkLocalNetwork, openSystemSettings } from '#core/device/device-actions.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.jsx'
import { Notice } from '#views/components/common/notice.jsx'

export const selectCanUseRig = ({ device }) => device.hasWifi && device.permissions.localNetwork !== 'denied'

// Says why this phone cannot use a rig, or renders nothing.
export function RigAccessNotice () {
  const dispatch = useDispatch()
  const canUseRig = useSelector(selectCanUseRig)
  const hasWifi = useSelector((state) => state.device.hasWifi)
  if (canUseRig) return null
  if (!hasWifi) return <Notice message='Connect to Wi-Fi to use a rig' />

  return (
    <Notice title='Local network access is off' message='A rig needs it to reach the other phones. Solo works without it.'>
      <View style={styles.actions}>
        <Button label='Check again' onPress={() => dispatch(checkLocalNetwork())} style={styles.action} />
        <Button label='Open Settings' variant='strong' onPress={() => dispatch(openSystemSettings())} style={styles.action} />
      </View>
    </Notice>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 }
})
