// Explains the system prompts before they appear. `route.params.rigRouteName` is the next page, or null for Solo.

import { useDispatch, useSelector } from 'react-redux'

import { startSolo } from '#core/capture/capture-actions.js'
import { openSystemSettings, requestCapturePermissions } from '#core/device/device-actions.js'
import { Button } from '#views/components/common/button.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Row } from '#views/components/common/row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Page } from '#views/layouts/page.jsx'

const STATUS_LABELS = {
  granted: { value: 'Allowed', valueColor: 'success' },
  denied: { value: 'Not allowed', valueColor: 'error' }
}

export function PermissionsPage ({ navigation, route }) {
  const dispatch = useDispatch()
  const permissions = useSelector((state) => state.device.permissions)
  const { rigRouteName } = route.params
  const deniedNames = ['camera', 'microphone'].filter((name) => permissions[name] === 'denied')
  const isDenied = deniedNames.length > 0

  async function requestAndContinue () {
    if (!await dispatch(requestCapturePermissions())) return
    if (rigRouteName === null) dispatch(startSolo())
    else navigation.replace(rigRouteName)
  }

  const footer = isDenied
    ? <Button label='Open Settings' variant='primary' onPress={() => dispatch(openSystemSettings())} />
    : <Button label='Continue' variant='primary' onPress={requestAndContinue} />

  return (
    <Page title='Access' subtitle='Every take has picture and sound.' backLabel='Capture' footer={footer}>
      {isDenied && (
        <Notice
          tone='error'
          title={`Phaseline can’t use the ${deniedNames.join(' or the ')}`}
          message={`Allow ${deniedNames.length === 1 ? 'it' : 'both'} in Settings, then come back to record.`}
        />
      )}
      <Section title='Phaseline needs'>
        <Row label='Camera' description='Records video, depth and stills.' {...STATUS_LABELS[permissions.camera]} />
        <Row label='Microphone' description='Records the sound of each take.' {...STATUS_LABELS[permissions.microphone]} />
        {rigRouteName !== null && <Row label='Local network' description='Finds the other phones on your Wi-Fi and keeps their clocks together.' {...STATUS_LABELS[permissions.localNetwork]} />}
      </Section>
      <Text variant='detail' color='textSecondary'>There is no account and no cloud. Footage stays on this phone until you move it.</Text>
    </Page>
  )
}
