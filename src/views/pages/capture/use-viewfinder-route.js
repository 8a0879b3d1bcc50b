// Keeps the Viewfinder route in step with the store, so that no navigation and no remount can hide a take.

import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectIsTakeActive } from '#views/components/capture/capture-selectors.js'

// Only a leader has a page outside the viewfinder, and only between takes.
const selectIsViewfinderRequired = (state) => ['solo', 'follower'].includes(state.capture.mode) || selectIsTakeActive(state)

// Call it from the root route that lies under the viewfinder.
export function useViewfinderRoute () {
  const navigation = useNavigation()
  const isViewfinderOpen = !useIsFocused()
  const isViewfinderRequired = useSelector(selectIsViewfinderRequired)
  const hasMode = useSelector((state) => state.capture.mode !== null)

  useEffect(() => {
    if (isViewfinderRequired && !isViewfinderOpen) navigation.navigate('Viewfinder')
    if (!hasMode && isViewfinderOpen) navigation.popToTop()
  }, [navigation, isViewfinderRequired, isViewfinderOpen, hasMode])
}
