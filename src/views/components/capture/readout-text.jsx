import { Text } from '#views/components/common/text.jsx'

// The limit of Dynamic Type in the viewfinder, where up to six figures share a line. Its sheets show them at any size.
export const READOUT_FONT_SCALE = 1.1

// One line that must fit at READOUT_FONT_SCALE. adjustsFontSizeToFit is no alternative: on iOS it does not scale
// lineHeight, so a box that is rounded down shrinks the text to 4 pt.
export function ReadoutText (props) {
  return <Text numberOfLines={1} {...props} />
}

// A long name loses its middle, because default names differ only in their last characters.
export function NameText (props) {
  return <ReadoutText ellipsizeMode='middle' {...props} />
}
