import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { getValidationError, nameSchema } from '#core/common/common-schemas.js'
import { updateSettings } from '#core/settings/settings-actions.js'
import { TextField } from '#views/components/common/text-field.jsx'

// Each valid keystroke is saved, so leaving the page loses nothing. An invalid draft stays in the field beside its error.
export function DisplayNameField () {
  const dispatch = useDispatch()
  const savedName = useSelector((state) => state.settings.displayName)
  const [draftName, setDraftName] = useState(null)
  const validationError = draftName === null ? null : getValidationError(nameSchema, draftName)

  function changeName (text) {
    setDraftName(text)
    if (getValidationError(nameSchema, text) === null) dispatch(updateSettings({ displayName: text }))
  }

  return (
    <TextField
      label='Display name'
      hint='Shown to the rig, and saved in each take.'
      value={draftName ?? savedName}
      error={validationError && `${validationError} This phone is still “${savedName}”.`}
      autoCapitalize='words'
      clearButtonMode='while-editing'
      onChangeText={changeName}
    />
  )
}
