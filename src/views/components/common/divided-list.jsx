import { Children, Fragment } from 'react'
import { View } from 'react-native'

import { BORDER_WIDTH } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'

export function Divider ({ style }) {
  const theme = useTheme()
  return <View style={[{ height: BORDER_WIDTH, backgroundColor: theme.border }, style]} />
}

export function DividedList ({ children }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ))
}
