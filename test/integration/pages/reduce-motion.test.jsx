import { AccessibilityInfo } from 'react-native'

import { createAppWorld } from '#test/support/render-app.jsx'

test.each([[false, 'default'], [true, 'fade']])('with Reduce Motion %p, a page opens with the %s transition', async (isEnabled, expectedAnimation) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabled)
  const phone = await createAppWorld().addPhone()
  await phone.press('Lead a rig')
  expect(phone.screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.stackAnimation).toBe(expectedAnimation)
})
