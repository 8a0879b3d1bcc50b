// The leader's rig between takes.

import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { leaveCaptureMode } from '#core/capture/capture-actions.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { TextButton } from '#views/components/common/text-button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { MemberSheet } from '#views/components/rig/member-sheet.jsx'
import { RigAccessNotice } from '#views/components/rig/rig-access-notice.jsx'
import { RigOverview } from '#views/components/rig/rig-overview.jsx'
import { Page } from '#views/layouts/page.jsx'

function CloseRigButton () {
  const dispatch = useDispatch()
  const rigName = useSelector((state) => state.rig.name)
  const [isConfirming, setIsConfirming] = useState(false)
  const closeDialog = () => setIsConfirming(false)

  return (
    <>
      <TextButton label='Close rig' onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title='Close the rig?'
          message={`Every phone leaves ${rigName} and keeps the takes that it recorded.`}
          actions={[{ label: 'Cancel', variant: 'strong', onPress: closeDialog }, { label: 'Close rig', variant: 'danger', onPress: () => dispatch(leaveCaptureMode()) }]}
          onClose={closeDialog}
        />
      )}
    </>
  )
}

export function RigPage ({ navigation }) {
  const isFocused = useIsFocused()
  const [selectedDeviceId, setSelectedDeviceId] = useState(null)
  return (
    <Page footer={<Button label='Open viewfinder' variant='primary' onPress={() => navigation.navigate('Viewfinder')} />}>
      <View style={styles.header}>
        <Text variant='title' accessibilityRole='header'>Lead a rig</Text>
        <CloseRigButton />
      </View>
      <RigAccessNotice />
      <RigOverview isPaused={!isFocused} onSelectMember={setSelectedDeviceId} />
      {selectedDeviceId !== null && <MemberSheet deviceId={selectedDeviceId} onClose={() => setSelectedDeviceId(null)} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: SPACING.xs, marginBottom: -SPACING.md }
})
