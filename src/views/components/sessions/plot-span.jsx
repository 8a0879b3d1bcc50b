import { StyleSheet, View } from 'react-native'

import { useTheme } from '#styles/theme-context.js'

// A mark from `start` to `end`, which are fractions of the parent's width. `color` is a role token.
export function PlotSpan ({ start, end = start, color, style }) {
  const theme = useTheme()
  return <View style={[styles.span, { left: `${start * 100}%`, width: `${(end - start) * 100}%`, backgroundColor: theme[color] }, style]} />
}

const styles = StyleSheet.create({
  span: { position: 'absolute', minWidth: 1, height: '100%' }
})
