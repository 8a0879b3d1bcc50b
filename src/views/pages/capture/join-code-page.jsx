// Code entry for `route.params.rig`, and the wait for the leader's answer. A refusal returns to the typed code.

import { useEffect, useState } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { leaveCaptureMode } from '#core/capture/capture-actions.js'
import { getValidationError } from '#core/common/common-schemas.js'
import { JOIN_CODE_LENGTH, joinCodeSchema } from '#core/rig/protocol.js'
import { clearJoinError, joinRig } from '#core/rig/rig-actions.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.jsx'
import { EmptyState } from '#views/components/common/empty-state.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { RigIllustration } from '#views/components/common/rig-illustration.jsx'
import { Spinner } from '#views/components/common/spinner.jsx'
import { TextField } from '#views/components/common/text-field.jsx'
import { Text } from '#views/components/common/text.jsx'
import { JOIN_ERRORS } from '#views/components/rig/join-errors.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { Page } from '#views/layouts/page.jsx'

const WAITING_TITLE = 'Waiting for leader'

function WaitingPage ({ rigName }) {
  const dispatch = useDispatch()
  const displayName = useSelector((state) => state.settings.displayName)
  useAnnouncement(WAITING_TITLE)
  return (
    <Page backLabel='Rigs' footer={<Button label='Cancel' onPress={() => dispatch(leaveCaptureMode())} />}>
      <EmptyState illustration={<RigIllustration variant='join' size={160} phoneCount={8} />} title={WAITING_TITLE} message={`Ask the operator of ${rigName} to admit ${displayName}.`}>
        <Spinner label='Code accepted' />
      </EmptyState>
    </Page>
  )
}

export function JoinCodePage ({ navigation, route }) {
  const dispatch = useDispatch()
  // The rig's address can change after it was chosen.
  const rig = useSelector((state) => state.rig.foundRigs.find(({ rigId }) => rigId === route.params.rig.rigId)) ?? route.params.rig
  const connection = useSelector((state) => state.rig.connection)
  const joinError = useSelector((state) => state.rig.joinError)
  const [joinCode, setJoinCode] = useState('')
  const [formatError, setFormatError] = useState(null)
  const isRequestPending = connection === 'connecting' || connection === 'waiting'
  const isCodeWrong = joinError === 'wrongCode'
  const isRefused = joinError !== null && !isCodeWrong

  // The keypad would cover the notice.
  useEffect(() => {
    if (isRefused) Keyboard.dismiss()
  }, [isRefused])

  useEffect(() => navigation.addListener('beforeRemove', () => {
    if (isRequestPending) dispatch(leaveCaptureMode())
  }), [navigation, dispatch, isRequestPending])

  function changeCode (text) {
    setJoinCode(text.replace(/[^0-9]/g, ''))
    setFormatError(null)
    dispatch(clearJoinError())
  }

  function submitCode () {
    const error = getValidationError(joinCodeSchema, joinCode)
    setFormatError(error)
    if (error === null && !isRequestPending) dispatch(joinRig({ rig, joinCode }))
  }

  if (connection === 'waiting') return <WaitingPage rigName={rig.rigName} />

  return (
    <Page
      backLabel='Rigs'
      footer={<Button label={isRequestPending ? 'Connecting…' : 'Join'} variant='primary' isDisabled={isRequestPending} onPress={submitCode} />}
    >
      <Text variant='title' accessibilityRole='header'>{rig.rigName}</Text>
      <TextField
        label='Join code'
        hint={`The ${JOIN_CODE_LENGTH} digits on the leader’s screen.`}
        error={isCodeWrong ? `${JOIN_ERRORS.wrongCode.title}. ${JOIN_ERRORS.wrongCode.message}` : formatError}
        variant='hero'
        value={joinCode}
        autoFocus={joinError === null}
        keyboardType='ascii-capable-number-pad'
        maxLength={JOIN_CODE_LENGTH}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        style={styles.field}
        inputStyle={styles.code}
      />
      {isRefused && <Notice tone='error' {...JOIN_ERRORS[joinError]} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  field: { paddingVertical: 0 },
  code: { textAlign: 'center', letterSpacing: SPACING.md }
})
