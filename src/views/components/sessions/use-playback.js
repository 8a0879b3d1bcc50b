import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'

const SEEK_EPSILON_S = 1e-6

// `seekPositionS` is null while the poster is shown. The movie is unloaded when the page loses focus,
// so that it holds no decoder during a take.
export function usePlayback (durationS) {
  const [isPlaying, setIsPlaying] = useState(false)
  const [positionS, setPositionS] = useState(0)
  const [seekPositionS, setSeekPositionS] = useState(null)

  useFocusEffect(useCallback(() => () => {
    setIsPlaying(false)
    setSeekPositionS(null)
  }, []))

  // VideoPlayer seeks when its position changes, so a repeated position must differ from the last.
  function seekTo (targetS) {
    setPositionS(targetS)
    setSeekPositionS((previousS) => previousS === targetS ? targetS + SEEK_EPSILON_S : targetS)
  }

  function togglePlayback () {
    if (positionS >= durationS) seekTo(0)
    else if (seekPositionS === null) seekTo(positionS)
    setIsPlaying(!isPlaying)
  }

  function endPlayback () {
    setIsPlaying(false)
    setPositionS(durationS)
  }

  return { isPlaying, positionS, seekPositionS, setPositionS, seekTo, togglePlayback, endPlayback }
}
