// The poster, replaced by the movie at the first Play or seek. Both show the whole frame.

import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { ThemeContext } from '#styles/theme-context.js'
import { DARK_THEME } from '#styles/themes.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { PackageImage } from '#views/components/sessions/package-image.jsx'
import { Scrubber } from '#views/components/sessions/scrubber.jsx'
import { formatDuration } from '#views/format/time-format.js'
import { usePlatform } from '#views/hooks/use-platform.js'

const SEEK_EPSILON_S = 1e-6

// `seekPositionS` is null while the poster is shown. The movie is unloaded when the page loses focus,
// so that it holds no decoder during a take.
function usePlayback (durationS) {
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

export function SessionPlayer ({ posterUri, videoUri, durationS }) {
  const { VideoPlayer } = usePlatform()
  const { isPlaying, positionS, seekPositionS, setPositionS, seekTo, togglePlayback, endPlayback } = usePlayback(durationS)
  const [hasFailed, setHasFailed] = useState(false)
  const isPlayable = Boolean(videoUri) && !hasFailed

  return (
    <ThemeContext value={DARK_THEME}>
      <View style={styles.player}>
        <View accessibilityIgnoresInvertColors style={styles.picture}>
          <PackageImage uri={posterUri} resizeMode='contain' fallbackIcon='camera' style={StyleSheet.absoluteFill} />
          {isPlayable && seekPositionS !== null && (
            <VideoPlayer
              uri={videoUri}
              isPaused={!isPlaying}
              positionS={seekPositionS}
              onProgress={(currentS) => isPlaying && setPositionS(currentS)}
              onEnd={endPlayback}
              onError={() => setHasFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        {isPlayable && (
          <View style={styles.controls}>
            <IconButton icon={isPlaying ? 'pause' : 'play'} iconSize={18} label={isPlaying ? 'Pause' : 'Play'} onPress={togglePlayback} />
            <Scrubber positionS={positionS} durationS={durationS} onSeek={seekTo} />
            <Text variant='caption' aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE.chrome} style={styles.time}>
              {formatDuration(positionS)} / {formatDuration(durationS)}
            </Text>
          </View>
        )}
        {hasFailed && <Text variant='detail' color='error' accessibilityRole='alert' style={styles.error}>This video can’t be played. Verify checks its files.</Text>}
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  player: { backgroundColor: DARK_THEME.surface },
  picture: { aspectRatio: 3 / 2 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { paddingHorizontal: SPACING.md },
  error: { padding: SPACING.md }
})
