import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { Spinner } from '#views/components/common/spinner.jsx'
import { Text } from '#views/components/common/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

const STATUS_LABELS = {
  off: { title: 'Camera off' },
  starting: { progressLabel: 'Starting camera' },
  interrupted: { title: 'Camera paused' },
  failed: { title: 'Camera error' }
}

// Covers the preview while it is not live, so that a frozen frame is never taken for the scene.
export function CameraStatus () {
  const theme = useTheme()
  const labels = useSelector((state) => STATUS_LABELS[state.camera.status])
  const statusMessage = useSelector((state) => state.camera.statusMessage)
  useAnnouncement(labels?.title)
  if (!labels) return null

  return (
    <View style={[StyleSheet.absoluteFill, styles.status, { backgroundColor: theme.surfaceOverlay }]}>
      {labels.title && <Text variant='title' accessibilityRole='header' style={styles.text}>{labels.title}</Text>}
      {statusMessage !== null && <Text variant='detail' color='textSecondary' style={styles.text}>{statusMessage}</Text>}
      {labels.progressLabel && <Spinner label={labels.progressLabel} />}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  text: { maxWidth: 288, textAlign: 'center' }
})
