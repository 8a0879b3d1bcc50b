// Dialogs and sheets are drawn in the app's own view tree, above the navigators. A native modal would be a view
// controller: iOS refuses to present a second one, or the share sheet, while the first is being dismissed.

import { Fragment, createContext, useContext, useId, useLayoutEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { ThemeContext, useTheme } from '#styles/theme-context.js'

const SetOverlaysContext = createContext(null)

export function OverlayHost ({ children }) {
  const [overlaysById, setOverlaysById] = useState({})
  const overlays = Object.entries(overlaysById)
  return (
    <SetOverlaysContext value={setOverlaysById}>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.content}>{children}</View>
      {overlays.map(([id, overlay]) => <Fragment key={id}>{overlay}</Fragment>)}
    </SetOverlaysContext>
  )
}

// Renders `children` in the OverlayHost. They keep the caller's theme, and see only the contexts above the host.
export function Portal ({ children }) {
  const id = useId()
  const theme = useTheme()
  const setOverlaysById = useContext(SetOverlaysContext)

  useLayoutEffect(() => {
    setOverlaysById((overlaysById) => ({ ...overlaysById, [id]: <ThemeContext value={theme}>{children}</ThemeContext> }))
  }, [id, theme, children, setOverlaysById])

  useLayoutEffect(() => () => setOverlaysById(({ [id]: removedOverlay, ...others }) => others), [id, setOverlaysById])

  return null
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
