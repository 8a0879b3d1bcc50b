import { StyleSheet, View } from 'react-native'

import { CONTROL_HEIGHT, SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/common/button.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { ProgressBar } from '#views/components/common/progress-bar.jsx'
import { Spinner } from '#views/components/common/spinner.jsx'
import { Text } from '#views/components/common/text.jsx'
import { OPERATION_LABELS } from '#views/format/session-labels.js'

export function OperationProgress ({ operation, onCancel }) {
  const label = OPERATION_LABELS[operation.kind].running
  return (
    <View style={styles.line}>
      <View style={styles.progress}>
        {operation.progress === null ? <Spinner label={label} /> : <ProgressBar label={label} fraction={operation.progress} />}
        {operation.progress !== null && <Text variant='caption' color='textSecondary'>Keep Phaseline open until it ends.</Text>}
      </View>
      {operation.isCancellable && <Button label='Cancel' onPress={onCancel} />}
    </View>
  )
}

// The outcomes that do not show on the page itself. The rename dialog shows its own failure.
export function OperationOutcome ({ operation: { kind, status, errorMessage, result }, onDismiss }) {
  if (status === 'failed' && kind !== 'rename') {
    return <Notice tone='error' title={OPERATION_LABELS[kind].failed} message={errorMessage} onDismiss={onDismiss} />
  }
  if (status === 'succeeded' && kind === 'export' && result.directoryName) {
    return <Notice tone='success' title='Exported' message={`The copy is named\n${result.directoryName}`} onDismiss={onDismiss} />
  }
  return null
}

const styles = StyleSheet.create({
  line: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.base },
  progress: { flex: 1, gap: SPACING.xs }
})
