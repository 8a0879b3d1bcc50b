import { useDispatch, useSelector } from 'react-redux'

import { startSolo } from '#core/capture/capture-actions.js'
import { selectHasCapturePermissions } from '#core/device/device-slice.js'
import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'
import { ModeCard } from '#views/components/capture/mode-card.jsx'
import { ThisPhoneSection } from '#views/components/capture/this-phone-section.jsx'
import { RigAccessNotice, selectCanUseRig } from '#views/components/rig/rig-access-notice.jsx'
import { Page } from '#views/layouts/page.jsx'

export function ModePickerPage ({ navigation }) {
  const dispatch = useDispatch()
  const hasPermissions = useSelector(selectHasCapturePermissions)
  const canUseRig = useSelector(selectCanUseRig)

  function openRigSetup (rigRouteName) {
    if (hasPermissions) navigation.navigate(rigRouteName)
    else navigation.navigate('Permissions', { rigRouteName })
  }

  function openSolo () {
    if (hasPermissions) dispatch(startSolo())
    else navigation.navigate('Permissions', { rigRouteName: null })
  }

  return (
    <Page title='Capture' subtitle='Many phones, one clock.'>
      <RigAccessNotice />
      <ModeCard variant='lead' title='Lead a rig' description={`Control up to ${MAX_DEVICE_COUNT} phones from this one.`} isDisabled={!canUseRig} onPress={() => openRigSetup('NewRig')} />
      <ModeCard variant='join' title='Join a rig' description='Add this phone as one more angle.' isDisabled={!canUseRig} onPress={() => openRigSetup('RigSearch')} />
      <ModeCard variant='solo' title='Solo' description='Record on this phone alone.' onPress={openSolo} />
      <ThisPhoneSection />
    </Page>
  )
}
