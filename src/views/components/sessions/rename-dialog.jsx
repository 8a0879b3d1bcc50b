import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { dismissSessionOperation, renameSession } from '#core/sessions/sessions-actions.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { TextField } from '#views/components/common/text-field.jsx'

// Stays open after a refused name or a failed save, so that the typed name is kept.
export function RenameDialog ({ entry, onClose }) {
  const dispatch = useDispatch()
  const [name, setName] = useState(entry.name)
  const [errorMessage, setErrorMessage] = useState(null)

  function changeName (text) {
    setName(text)
    setErrorMessage(null)
  }

  async function saveName () {
    const operation = await dispatch(renameSession(entry.directoryName, name))
    dispatch(dismissSessionOperation(entry.directoryName))
    if (operation.status === 'succeeded') onClose()
    else setErrorMessage(operation.errorMessage)
  }

  return (
    <Dialog title='Rename' onClose={onClose} actions={[{ label: 'Cancel', onPress: onClose }, { label: 'Save', variant: 'primary', onPress: saveName }]}>
      <TextField
        label='Name'
        hint='The folder in Files keeps its name.'
        value={name}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        submitBehavior='submit'
        onChangeText={changeName}
        onSubmitEditing={saveName}
      />
    </Dialog>
  )
}
