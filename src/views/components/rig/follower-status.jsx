// A follower's link to its leader. It can stop its own take only while the leader is unreachable.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { leaveCaptureMode, stopTake } from '#core/capture/capture-actions.js'
import { SPACING } from '#styles/spacing.js'
import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Button } from '#views/components/common/button.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

function describeConnection ({ connection, rigName, leaderName, isRecording }) {
  if (connection === 'removed') return { icon: 'close', color: 'error', title: 'Removed from the rig', description: 'This phone’s takes are in Sessions.', hasEnded: true }
  if (connection === 'closed') return { icon: 'close', color: 'text', title: 'The rig was closed', description: 'This phone’s takes are in Sessions.', hasEnded: true }
  if (connection === 'reconnecting') {
    return { icon: 'warning', color: 'warning', title: 'Leader unreachable', description: isRecording ? 'Still recording. Reconnecting…' : 'Reconnecting. Check this phone’s Wi-Fi.' }
  }
  return { icon: 'dot', color: 'success', title: 'Leader connected', description: `Camera set by ${leaderName} · ${rigName}` }
}

// With `isCompact` it is the title alone.
export function FollowerStatus ({ isCompact = false }) {
  const dispatch = useDispatch()
  const connection = useSelector((state) => state.rig.connection)
  const rigName = useSelector((state) => state.rig.name)
  const leaderName = useSelector((state) => state.rig.leaderName)
  const isRecording = useSelector((state) => state.capture.take.status === 'recording')
  const { icon, color, title, description, hasEnded } = describeConnection({ connection, rigName, leaderName, isRecording })
  useAnnouncement(title)

  const titleLine = (
    <View style={[styles.titleLine, isCompact && styles.compact]}>
      <Icon name={icon} size={12} color={color} />
      <Text variant={isCompact ? 'detail' : 'bodyBold'} color={color} style={styles.title}>{title}</Text>
    </View>
  )
  if (isCompact) return titleLine

  return (
    <View style={styles.status}>
      <View accessible style={styles.content}>
        {titleLine}
        <Text variant='caption' color='textSecondary' numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>{description}</Text>
      </View>
      {connection === 'reconnecting' && isRecording && <Button label='Stop' accessibilityLabel='Stop this phone' variant='primary' onPress={() => dispatch(stopTake())} />}
      {hasEnded && <Button label='Done' variant='strong' onPress={() => dispatch(leaveCaptureMode())} />}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.base, paddingVertical: SPACING.xs },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  compact: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  title: { flexShrink: 1 }
})
