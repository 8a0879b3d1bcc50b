// Leaves the viewfinder, and asks first if that would end a take or a membership.

import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { leaveCaptureMode, stopTake } from '#core/capture/capture-actions.js'
import { selectIsTakeActive } from '#views/components/capture/capture-selectors.js'
import { Dialog } from '#views/components/common/dialog.jsx'

const QUESTIONS = {
  soloTake: {
    title: 'Stop the take?',
    message: 'Leaving the viewfinder stops the take and saves it.',
    cancelLabel: 'Keep recording',
    confirmLabel: 'Stop and leave',
    createAction: leaveCaptureMode
  },
  leaderTake: {
    title: 'The rig is recording',
    message: 'You can go back to the rig between takes. Stopping ends the take on every phone.',
    cancelLabel: 'Keep recording',
    confirmLabel: 'Stop take',
    createAction: stopTake
  },
  followerTake: {
    title: 'Leave during a take?',
    message: 'This phone stops and saves what it has recorded. The rest of the take will miss this angle.',
    cancelLabel: 'Keep recording',
    confirmLabel: 'Stop and leave',
    createAction: leaveCaptureMode
  },
  membership: {
    title: 'Leave the rig?',
    message: 'To come back, this phone needs the join code and the leader’s admission again.',
    cancelLabel: 'Stay',
    confirmLabel: 'Leave',
    createAction: leaveCaptureMode
  }
}

function selectQuestion (state) {
  if (selectIsTakeActive(state)) return QUESTIONS[`${state.capture.mode}Take`]
  return ['connected', 'reconnecting'].includes(state.rig.connection) ? QUESTIONS.membership : null
}

// The caller renders `exitDialog` outside its layouts, so that the question survives a rotation.
export function useViewfinderExit () {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const mode = useSelector((state) => state.capture.mode)
  const question = useSelector(selectQuestion)
  const [openQuestion, setOpenQuestion] = useState(null)
  const closeQuestion = () => setOpenQuestion(null)

  // An open question is withdrawn when a take starts or ends, because its answer would then have another effect.
  if (openQuestion !== null && openQuestion !== question) closeQuestion()

  function exitViewfinder () {
    if (question !== null) setOpenQuestion(question)
    else if (mode === 'leader') navigation.goBack()
    else dispatch(leaveCaptureMode())
  }

  function confirmQuestion () {
    closeQuestion()
    dispatch(openQuestion.createAction())
  }

  const exitDialog = openQuestion !== null && (
    <Dialog
      title={openQuestion.title}
      message={openQuestion.message}
      actions={[{ label: openQuestion.cancelLabel, variant: 'strong', onPress: closeQuestion }, { label: openQuestion.confirmLabel, variant: 'danger', onPress: confirmQuestion }]}
      onClose={closeQuestion}
    />
  )

  return { exitViewfinder, exitDialog }
}
