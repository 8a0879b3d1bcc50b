// The footer of the detail page: the package's actions, or the progress of the one that runs.

import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import {
  cancelSessionOperation, deleteSession, dismissSessionOperation, exportSessionToDirectory, recoverSession, shareSession, verifySession
} from '#core/sessions/sessions-actions.js'
import { SPACING } from '#styles/spacing.js'
import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { DividedList } from '#views/components/common/divided-list.jsx'
import { Row } from '#views/components/common/row.jsx'
import { OperationOutcome, OperationProgress } from '#views/components/sessions/operation-status.jsx'
import { VerifySheet } from '#views/components/sessions/verify-sheet.jsx'

function ExportSheet ({ onSave, onShare, onClose }) {
  return (
    <BottomSheet title='Export' closeLabel='Cancel' onClose={onClose}>
      <DividedList>
        <Row label='Save to a folder' description='Copy it to Files or an external drive.' icon='folder' onPress={onSave} />
        <Row label='Share' description='Send it with AirDrop or another app.' icon='share' onPress={onShare} />
      </DividedList>
    </BottomSheet>
  )
}

function DeleteDialog ({ entry, onDelete, onClose }) {
  const rigNote = entry.deviceCount > 1 ? ' The other phones keep their own footage.' : ''
  return (
    <Dialog
      title={entry.problemMessage ? 'Delete this folder?' : 'Delete this session?'}
      message={`“${entry.name}” and all its files are removed from this phone. This can’t be undone.${rigNote}`}
      onClose={onClose}
      actions={[{ label: 'Cancel', variant: 'strong', onPress: onClose }, { label: 'Delete', variant: 'danger', onPress: onDelete }]}
    />
  )
}

export function SessionActions ({ entry, operation }) {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const [openOverlay, setOpenOverlay] = useState(null)
  const closeOverlay = () => setOpenOverlay(null)

  const createHandler = (createAction) => () => {
    closeOverlay()
    dispatch(createAction(entry.directoryName))
  }

  if (operation?.status === 'running') return <OperationProgress operation={operation} onCancel={createHandler(cancelSessionOperation)} />

  const isDisabled = entry.state === 'recording'
  const isInterrupted = entry.state === 'interrupted'
  const verifyResult = operation?.kind === 'verify' ? operation.result : null
  return (
    <>
      {operation && <OperationOutcome operation={operation} onDismiss={createHandler(dismissSessionOperation)} />}
      <View style={styles.buttons}>
        {isInterrupted && <Button label='Recover' variant='primary' onPress={createHandler(recoverSession)} style={styles.mainButton} />}
        <Button label='Export' variant={isInterrupted ? 'secondary' : 'primary'} isDisabled={isDisabled} onPress={() => setOpenOverlay('export')} style={isInterrupted ? styles.button : styles.mainButton} />
        {!isInterrupted && !entry.problemMessage && <Button label='Verify' isDisabled={isDisabled} onPress={createHandler(verifySession)} style={styles.button} />}
        <Button label='Delete' variant='danger' isDisabled={isDisabled} onPress={() => setOpenOverlay('delete')} style={styles.button} />
      </View>
      {openOverlay === 'export' && <ExportSheet onSave={createHandler(exportSessionToDirectory)} onShare={createHandler(shareSession)} onClose={closeOverlay} />}
      {openOverlay === 'delete' && <DeleteDialog entry={entry} onDelete={createHandler(deleteSession)} onClose={closeOverlay} />}
      {verifyResult && isFocused && <VerifySheet result={verifyResult} deviceId={entry.deviceId} onClose={createHandler(dismissSessionOperation)} />}
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  mainButton: { flexGrow: 100 },
  button: { flexGrow: 1 }
})
