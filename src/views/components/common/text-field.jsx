import { useState } from 'react'
import { StyleSheet, TextInput } from 'react-native'

import { BORDER_WIDTH, CONTROL_HEIGHT, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme-context.js'
import { TYPOGRAPHY, getMaxFontScale } from '#styles/typography.js'
import { Field } from '#views/components/common/field.jsx'

// The remaining props go to TextInput. It has no lineHeight, which shifts single-line input off centre on iOS.
export function TextField ({ label, hint, error, variant = 'body', onBlur, style, inputStyle, ...props }) {
  const theme = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const { fontFamily, fontSize } = TYPOGRAPHY[variant]
  const restingBorderColor = isFocused ? theme.text : theme.borderStrong

  function handleBlur () {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        accessibilityLabel={label}
        autoCorrect={false}
        returnKeyType='done'
        keyboardAppearance={theme.name}
        selectionColor={theme.accent}
        placeholderTextColor={theme.textSecondary}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, { fontFamily, fontSize, color: theme.text, borderColor: error ? theme.error : restingBorderColor }, inputStyle]}
        {...props}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderWidth: BORDER_WIDTH, outlineWidth: 0, outlineStyle: 'solid' }
})
