import { MAX_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/common/text.jsx'

// The limit of Dynamic Type where several figures share one line. The sheets show the same figures at any size.
export const DENSE_FONT_SCALE = 1.1

// One line in a part of the viewfinder that cannot scroll. It must fit at its largest scale: adjustsFontSizeToFit
// does not scale lineHeight on iOS, so a box that is rounded down shrinks the text to 4 pt.
export function ReadoutText (props) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome} {...props} />
}

// A long name loses its middle, because default names differ only in their last characters.
export function NameText (props) {
  return <ReadoutText ellipsizeMode='middle' {...props} />
}
