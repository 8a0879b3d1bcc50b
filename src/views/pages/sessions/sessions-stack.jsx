import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { useStackOptions } from '#views/navigation/navigation-options.js'
import { SessionDetailPage } from '#views/pages/sessions/session-detail-page.jsx'
import { SessionListPage } from '#views/pages/sessions/session-list-page.jsx'
import { StillViewerPage } from '#views/pages/sessions/still-viewer-page.jsx'

const Stack = createNativeStackNavigator()

export function SessionsStack () {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name='SessionList' component={SessionListPage} />
      <Stack.Screen name='SessionDetail' component={SessionDetailPage} />
      <Stack.Screen name='StillViewer' component={StillViewerPage} />
    </Stack.Navigator>
  )
}
