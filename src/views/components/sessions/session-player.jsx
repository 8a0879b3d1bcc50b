// The poster, replaced by the movie at the first Play or seek. Both show the whole frame.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { ThemeContext } from '#styles/theme-context.js'
import { DARK_THEME } from '#styles/themes.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { IconButton } from '#views/components/common/icon-button.jsx'
import { Text } from '#views/components/common/text.jsx'
import { PackageImage } from '#views/components/sessions/package-image.jsx'
import { Scrubber } from '#views/components/sessions/scrubber.jsx'
import { usePlayback } from '#views/components/sessions/use-playback.js'
import { formatDuration } from '#views/format/time-format.js'
import { usePlatform } from '#views/hooks/use-platform.js'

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
  player: { backgroundColor: DARK_THEME.surfaceSunken },
  picture: { aspectRatio: 3 / 2 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { paddingHorizontal: SPACING.md },
  error: { padding: SPACING.md }
})
