// A follower's link to its leader. It can stop its own take only while the leader is unreachable.
// No state changes the size of the preview: in portrait the status has a fixed height, and in landscape its title
// stands in the sidebar and its prompt lies over the preview.

import { StyleSheet, View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { leaveCaptureMode, stopTake } from '#core/capture/capture-actions.js'
import { BORDER_WIDTH, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { ReadoutText } from '#views/components/capture/readout-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

const STATUS_HEIGHT = 64

const STOP_ACTION = { label: 'Stop', accessibilityLabel: 'Stop this phone', variant: 'primary', createAction: stopTake }
const DONE_ACTION = { label: 'Done', accessibilityLabel: 'Done', variant: 'strong', createAction: leaveCaptureMode }
const ENDED_STATUS = { icon: 'close', description: 'This phone’s takes are in Sessions.', action: DONE_ACTION }
const UNREACHABLE_STATUS = { icon: 'warning', color: 'warning', title: 'Leader unreachable' }

function selectStatus ({ rig, capture }) {
  if (rig.connection === 'removed') return { ...ENDED_STATUS, color: 'error', title: 'Removed from the rig' }
  if (rig.connection === 'closed') return { ...ENDED_STATUS, color: 'text', title: 'The rig was closed' }
  if (rig.connection !== 'reconnecting') return { icon: 'dot', color: 'success', title: 'Leader connected', description: `Camera set by ${rig.leaderName} · ${rig.name}` }
  if (capture.take.status === 'recording') return { ...UNREACHABLE_STATUS, description: 'Still recording. Reconnecting…', action: STOP_ACTION }
  return { ...UNREACHABLE_STATUS, description: 'Reconnecting. Check Wi-Fi and the leader.' }
}

const useStatus = () => useSelector(selectStatus, shallowEqual)

function ActionButton ({ action: { createAction, ...buttonProps } }) {
  const dispatch = useDispatch()
  return <Button {...buttonProps} onPress={() => dispatch(createAction())} />
}

export function FollowerStatusTitle ({ variant }) {
  const { icon, color, title } = useStatus()
  useAnnouncement(title)
  return (
    <View style={styles.titleLine}>
      <Icon name={icon} size={12} color={color} />
      <ReadoutText variant={variant} color={color} style={styles.title}>{title}</ReadoutText>
    </View>
  )
}

export function FollowerStatus () {
  const theme = useTheme()
  const { description, action } = useStatus()
  return (
    <View style={[styles.line, styles.status, { borderColor: theme.border }]}>
      <View accessible style={styles.content}>
        <FollowerStatusTitle variant='bodyBold' />
        <Text variant='caption' color='textSecondary' numberOfLines={2}>{description}</Text>
      </View>
      {action && <ActionButton action={action} />}
    </View>
  )
}

export function FollowerPrompt () {
  const theme = useTheme()
  const isConnected = useSelector((state) => state.rig.connection === 'connected')
  const { color, description, action } = useStatus()
  return !isConnected && (
    <View style={[styles.line, styles.prompt, { borderColor: theme[color], backgroundColor: theme.surfaceOverlay }]}>
      <Text variant='detail' style={styles.content}>{description}</Text>
      {action && <ActionButton action={action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { height: STATUS_HEIGHT, marginHorizontal: SPACING.base, borderTopWidth: BORDER_WIDTH },
  prompt: { alignSelf: 'stretch', padding: SPACING.sm, paddingLeft: SPACING.md, borderWidth: BORDER_WIDTH },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 }
})
