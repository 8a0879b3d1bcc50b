import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { useTheme } from '#styles/theme-context.js'
import { Icon } from '#views/components/common/icon.jsx'

// An image of a package, or `fallbackIcon` where `uri` is null or its file cannot be read.
export function PackageImage ({ uri, resizeMode = 'cover', fallbackIcon = 'image', style }) {
  const theme = useTheme()
  const [failedUri, setFailedUri] = useState(null)
  return (
    <View accessibilityIgnoresInvertColors style={[styles.frame, { backgroundColor: theme.surfaceSunken }, style]}>
      {uri && uri !== failedUri
        ? <Image source={{ uri }} resizeMode={resizeMode} onError={() => setFailedUri(uri)} style={StyleSheet.absoluteFill} />
        : <Icon name={fallbackIcon} color='textSecondary' />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' }
})
