// The Capture tab follows the store: a leader sees its rig, and the setup pages close when a mode starts.

import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSelector } from 'react-redux'

import { useStackOptions } from '#views/navigation/navigation-options.js'
import { JoinCodePage } from '#views/pages/capture/join-code-page.jsx'
import { ModePickerPage } from '#views/pages/capture/mode-picker-page.jsx'
import { NewRigPage } from '#views/pages/capture/new-rig-page.jsx'
import { PermissionsPage } from '#views/pages/capture/permissions-page.jsx'
import { RigPage } from '#views/pages/capture/rig-page.jsx'
import { RigSearchPage } from '#views/pages/capture/rig-search-page.jsx'

const Stack = createNativeStackNavigator()

export function CaptureStack () {
  const mode = useSelector((state) => state.capture.mode)
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {mode === 'leader' ? <Stack.Screen name='Rig' component={RigPage} /> : <Stack.Screen name='ModePicker' component={ModePickerPage} />}
      {mode === null && (
        <Stack.Group>
          <Stack.Screen name='Permissions' component={PermissionsPage} />
          <Stack.Screen name='NewRig' component={NewRigPage} />
          <Stack.Screen name='RigSearch' component={RigSearchPage} />
          <Stack.Screen name='JoinCode' component={JoinCodePage} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  )
}
