// Approximates Dynamic Type, which a browser lacks, by enlarging each text element up to its `maxFontSizeMultiplier`.
// That prop does not reach the DOM, so it is read from React's tree. `useWindowDimensions().fontScale` stays 1.

const TEXT_SELECTOR = '#root [dir=auto], #root [dir=auto] span, #root input'

function getMaxFontScale (element) {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))].return
  for (; typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier
  }
  return Infinity
}

const styleSheet = new CSSStyleSheet()
document.adoptedStyleSheets = [styleSheet]

export function scaleText (fontScale) {
  styleSheet.replaceSync('')
  if (fontScale === 1) return
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)]
  const rules = elements.map((element, index) => {
    const scale = Math.min(fontScale, getMaxFontScale(element))
    const { fontSize, lineHeight } = getComputedStyle(element)
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`
    element.dataset.textIndex = index
    return `[data-text-index="${index}"] { font-size: ${parseFloat(fontSize) * scale}px !important; line-height: ${scaledLineHeight} !important }`
  })
  styleSheet.replaceSync(rules.join('\n'))
}
