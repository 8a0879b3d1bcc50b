// Shown in place of the whole app after a rendering error. The take belongs to the store, so it runs on until Stop is pressed.

import { ScrollView, StatusBar, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { stopTake } from '#core/capture/capture-actions.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.jsx'
import { EmptyState } from '#views/components/common/empty-state.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { formatTimer } from '#views/format/time-format.js'
import { PageFrame } from '#views/layouts/page.jsx'

const TAKE_MESSAGES = {
  idle: 'No take is running, and your sessions are safe.',
  starting: 'Your take is starting, and will keep recording.',
  recording: 'Your take is still recording.',
  stopping: 'Your take is being saved.'
}

export function RenderErrorPage ({ error, onRetry }) {
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const { status, elapsedS } = useSelector((state) => state.capture.take)
  const isFollower = useSelector((state) => state.capture.mode === 'follower')
  const isRunning = status === 'starting' || status === 'recording'
  const illustration = isRunning ? <Text variant='display' color='accent'>{formatTimer(elapsedS)}</Text> : <Icon name='warning' size={48} color='textSecondary' />

  return (
    <PageFrame>
      <StatusBar barStyle='dark-content' />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.base }]}>
        <EmptyState illustration={illustration} title='This screen failed' message={TAKE_MESSAGES[status]}>
          <Text variant='caption' color='textSecondary' numberOfLines={4} selectable style={styles.details}>{String(error)}</Text>
        </EmptyState>
        <Button label='Reload screen' variant='primary' onPress={onRetry} />
        {isRunning && <Button label={isFollower ? 'Stop this phone' : 'Stop take'} variant='danger' onPress={() => dispatch(stopTake())} />}
      </ScrollView>
    </PageFrame>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.base },
  details: { textAlign: 'center' }
})
