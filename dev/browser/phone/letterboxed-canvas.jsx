import { View } from 'react-native'

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }

export function LetterboxedCanvas ({ ref, style }) {
  return <View style={[{ overflow: 'hidden' }, style]}><canvas ref={ref} style={CANVAS_STYLE} /></View>
}
