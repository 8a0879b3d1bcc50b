import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { confirmTake, dismissPreTakeCheck } from '#core/capture/capture-actions.js'
import { SPACING } from '#styles/spacing.js'
import { sortByUrgency } from '#views/components/capture/warning-order.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'

function Finding ({ finding }) {
  return (
    <View style={styles.finding}>
      <Icon name={finding.isBlocking ? 'lock' : 'warning'} size={18} color={finding.isBlocking ? 'error' : 'warning'} />
      <Text variant='detail' style={styles.message}>{finding.message}</Text>
    </View>
  )
}

export function PreTakeDialog () {
  const dispatch = useDispatch()
  const preTakeCheck = useSelector((state) => state.capture.preTakeCheck)
  if (preTakeCheck === null) return null

  const { isBlocked, findings } = preTakeCheck
  // Warnings wait until nothing blocks the take: the next check repeats them.
  const shownFindings = sortByUrgency(findings.filter(({ isBlocking }) => isBlocking === isBlocked))
  const dismissCheck = () => dispatch(dismissPreTakeCheck())
  const actions = isBlocked
    ? [{ label: 'OK', variant: 'strong', onPress: dismissCheck }]
    : [{ label: 'Cancel', onPress: dismissCheck }, { label: 'Record anyway', variant: 'primary', onPress: () => dispatch(confirmTake()) }]

  return (
    <Dialog title={isBlocked ? 'Can’t record yet' : 'Before you record'} actions={actions} onClose={dismissCheck}>
      {shownFindings.map((finding) => <Finding key={finding.key} finding={finding} />)}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 }
})
