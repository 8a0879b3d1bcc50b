import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { getValidationError, nameSchema } from '#core/common/common-schemas.js'
import { updateSettings } from '#core/settings/settings-actions.js'
import { TextField } from '#views/components/common/text-field.jsx'

// Each valid keystroke is saved, so leaving the page loses nothing. An invalid draft stays in the field beside its
// error, and restores the name from before the edit, so that clearing the field does not save its first letter.
export function DisplayNameField () {
  const dispatch = useDispatch()
  const savedName = useSelector((state) => state.settings.displayName)
  const [edit, setEdit] = useState(null)
  const validationError = edit && getValidationError(nameSchema, edit.draftName)

  function changeName (draftName) {
    const previousName = edit?.previousName ?? savedName
    setEdit({ draftName, previousName })
    dispatch(updateSettings({ displayName: getValidationError(nameSchema, draftName) ? previousName : draftName }))
  }

  function endEdit () {
    if (!validationError) setEdit(null)
  }

  return (
    <TextField
      label='Display name'
      hint='Shown to the rig and saved in takes.'
      value={edit?.draftName ?? savedName}
      error={validationError && `${validationError} This phone is still “${savedName}”.`}
      autoCapitalize='words'
      clearButtonMode='while-editing'
      onChangeText={changeName}
      onBlur={endEdit}
    />
  )
}
