// Plays a package's movie with react-native-video, without touching the audio session that the recorder uses.
// The library activates that session for any unmuted player, and AppDelegate.swift turns off the rest of its management.

import { useEffect, useMemo, useRef, useState } from 'react'

const PROGRESS_INTERVAL_MS = 100
const SEEK_TOLERANCE_MS = 0

export function createVideoPlayer (Video) {
  return function VideoPlayer ({ uri, isPaused, positionS = 0, onProgress, onEnd, onError, style }) {
    const videoRef = useRef(null)
    const [loadedUri, setLoadedUri] = useState(null)
    const source = useMemo(() => ({ uri }), [uri])
    const isLoaded = loadedUri === uri

    // A seek that is sent before the movie loads is applied only to within 100 ms.
    useEffect(() => {
      if (isLoaded) videoRef.current.seek(positionS, SEEK_TOLERANCE_MS)
    }, [isLoaded, positionS])

    return (
      <Video
        ref={videoRef}
        source={source}
        paused={isPaused}
        muted
        resizeMode='contain'
        allowsExternalPlayback={false}
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={() => setLoadedUri(uri)}
        onProgress={({ currentTime }) => onProgress?.(currentTime)}
        onEnd={() => onEnd?.()}
        onError={({ error }) => onError?.(new Error(`Cannot play ${uri}: ${error.localizedDescription}`))}
        style={style}
      />
    )
  }
}
