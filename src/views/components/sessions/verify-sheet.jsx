import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { DividedList } from '#views/components/common/divided-list.jsx'
import { Notice } from '#views/components/common/notice.jsx'
import { Text } from '#views/components/common/text.jsx'
import { formatCount } from '#views/format/number-format.js'

// A file of this phone is named without its directory, which is a long id.
export function VerifySheet ({ result: { frameCount, fileCount, defects }, deviceId, onClose }) {
  const checkedText = `Checked ${formatCount(frameCount, 'frame')} and ${formatCount(fileCount, 'file')}.`
  return (
    <BottomSheet title='Verify' onClose={onClose}>
      {defects.length === 0
        ? <Notice tone='success' title='No problems found' message={checkedText} />
        : <Notice tone='error' title={`${formatCount(defects.length, 'problem')} found`} message={`${checkedText} Nothing was changed, and the take can still be exported.`} />}
      <DividedList>
        {defects.map(({ file, message }, index) => (
          <View key={index} accessible style={styles.defect}>
            <Text variant='detail'>{message}</Text>
            {Boolean(file) && <Text variant='caption' color='textSecondary'>{file.replace(`${deviceId}/`, '')}</Text>}
          </View>
        ))}
      </DividedList>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  defect: { gap: SPACING.xxs, paddingVertical: SPACING.md }
})
