import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { getValidationError, nameSchema } from '#core/common/common-schemas.js'
import { openRig } from '#core/rig/rig-actions.js'
import { Button } from '#views/components/common/button.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { TextField } from '#views/components/common/text-field.jsx'
import { RigAccessNotice, selectCanUseRig } from '#views/components/rig/rig-access-notice.jsx'
import { Page } from '#views/layouts/page.jsx'

export function NewRigPage () {
  const dispatch = useDispatch()
  const canUseRig = useSelector(selectCanUseRig)
  const openErrorMessage = useSelector((state) => state.rig.openErrorMessage)
  const [name, setName] = useState('')
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const [isOpening, setIsOpening] = useState(false)
  const nameError = getValidationError(nameSchema, name)
  const canSubmit = canUseRig && !isOpening

  async function submitName () {
    setHasSubmitted(true)
    if (nameError !== null || !canSubmit) return
    setIsOpening(true)
    await dispatch(openRig(name))
    setIsOpening(false)
  }

  return (
    <Page
      title='Lead a rig'
      subtitle='This phone sets the clock and the cameras.'
      backLabel='Capture'
      footer={<Button label={isOpening ? 'Opening…' : 'Open rig'} variant='primary' isDisabled={!canSubmit} onPress={submitName} />}
    >
      <TextField
        label='Rig name'
        hint='The other phones look for this name.'
        error={hasSubmitted || name.trim() !== '' ? nameError : null}
        value={name}
        autoFocus
        autoCapitalize='words'
        returnKeyType='go'
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <RigAccessNotice />
      {hasSubmitted && !isOpening && openErrorMessage !== null && <Notice tone='error' message={openErrorMessage} />}
    </Page>
  )
}
