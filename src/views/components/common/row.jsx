import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE, SPACING } from '#styles/spacing.js'
import { Icon } from '#views/components/common/icon.jsx'
import { Text } from '#views/components/common/text.jsx'
import { Touchable } from '#views/components/common/touchable.jsx'
import { joinSpoken } from '#views/format/text-format.js'

// A label with its value, and a line of `description` below. With `onPress` it is a button that ends in a chevron,
// or in `icon` if that is given; null shows none.
export function Row ({ label, value, valueColor = 'textSecondary', description, icon, onPress, ...props }) {
  const Container = onPress ? Touchable : View
  return (
    <Container accessible accessibilityLabel={joinSpoken([label, value, description])} onPress={onPress} style={styles.row} {...props}>
      <View style={styles.content}>
        <View style={styles.line}>
          <Text style={styles.text}>{label}</Text>
          {Boolean(value) && <Text variant='detail' color={valueColor} style={styles.text}>{value}</Text>}
        </View>
        {Boolean(description) && <Text variant='detail' color='textSecondary'>{description}</Text>}
      </View>
      {onPress && icon === undefined && <Icon name='chevronRight' size={14} color='textSecondary' />}
      {icon && <Icon name={icon} size={20} />}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 11 },
  content: { flex: 1, gap: SPACING.xxs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: SPACING.base },
  text: { flexShrink: 1 }
})
