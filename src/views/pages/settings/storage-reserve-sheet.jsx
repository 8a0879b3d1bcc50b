import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { STORAGE_RESERVES_BYTES } from '#core/settings/settings-schema.js'
import { SPACING } from '#styles/spacing.js'
import { BottomSheet } from '#views/components/common/bottom-sheet.jsx'
import { DividedList } from '#views/components/common/divided-list.jsx'
import { Row } from '#views/components/common/row.jsx'
import { Text } from '#views/components/common/text.jsx'
import { formatSize } from '#views/format/number-format.js'

export const formatStorageReserve = (reserveBytes) => reserveBytes === 0 ? 'None' : formatSize(reserveBytes)

export function StorageReserveSheet ({ reserveBytes, onSelect, onClose }) {
  const freeBytes = useSelector((state) => state.device.freeBytes)
  return (
    <BottomSheet title='Storage reserve' closeLabel='Cancel' onClose={onClose}>
      <Text variant='detail' color='textSecondary' style={styles.explanation}>
        You’re warned before a take when free storage is below the reserve, or holds less than 5 minutes of recording.
        {freeBytes !== null && ` This phone has ${formatSize(freeBytes)} free.`}
      </Text>
      <DividedList>
        {STORAGE_RESERVES_BYTES.map((optionBytes) => (
          <Row
            key={optionBytes}
            label={formatStorageReserve(optionBytes)}
            icon={optionBytes === reserveBytes ? 'check' : null}
            aria-selected={optionBytes === reserveBytes}
            onPress={() => onSelect(optionBytes)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  explanation: { marginBottom: SPACING.sm }
})
