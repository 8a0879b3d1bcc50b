import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/common/text.jsx'

// One line in a part of the viewfinder that cannot scroll. A figure shrinks to fit, because a cut figure would be wrong.
export function ReadoutText (props) {
  return <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={MAX_FONT_SCALE.chrome} {...props} />
}

// A name keeps its size and loses its middle, because default names differ only in their last characters.
export function NameText (props) {
  return <Text numberOfLines={1} ellipsizeMode='middle' maxFontSizeMultiplier={MAX_FONT_SCALE.chrome} {...props} />
}
