// Measures the screen on display: text outside its box or the safe area, small targets, and controls without a name.

import { MIN_TARGET_SIZE } from '#styles/spacing.js'

const CONTROL_SELECTOR = 'button, input, [role=button], [role=link], [role=switch], [role=radio], [role=checkbox], [role=tab], [role=slider]'
const TOLERANCE_PX = 1

const getName = (element) => (element.getAttribute('aria-label') ?? element.textContent).trim()

function findVisibleElements (selector) {
  const isVisible = (element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) && !element.closest('[aria-hidden=true], [inert]')
  return [...document.querySelectorAll(selector)].filter(isVisible)
}

function isInScrollView (element, overflowProperty) {
  return element !== null && (['auto', 'scroll'].includes(getComputedStyle(element)[overflowProperty]) || isInScrollView(element.parentElement, overflowProperty))
}

function getTextRectangle (element) {
  const range = document.createRange()
  range.selectNodeContents(element)
  return range.getBoundingClientRect()
}

const isOutside = (start, end, minimum, maximum) => start < minimum - TOLERANCE_PX || end > maximum + TOLERANCE_PX

function findTextDefect (element, { width, height, insets }) {
  const box = element.getBoundingClientRect()
  const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis'
  const text = hasEllipsis ? box : getTextRectangle(element)
  if (!isInScrollView(element, 'overflowX') && isOutside(text.left, text.right, insets.left, width - insets.right)) return 'text outside the safe area'
  if (!isInScrollView(element, 'overflowY') && isOutside(box.top, box.bottom, insets.top, height - insets.bottom)) return 'text outside the safe area'
  const parent = element.parentElement.getBoundingClientRect()
  if (getComputedStyle(element).position !== 'absolute' && isOutside(box.left, box.right, parent.left, parent.right)) return 'text wider than its container'
  if (element.scrollWidth > element.clientWidth + TOLERANCE_PX) return hasEllipsis ? 'text truncated' : 'text wider than its box'
  return null
}

function findControlDefect (element) {
  if (getName(element) === '') return 'control without a name'
  const { width, height } = element.getBoundingClientRect()
  return Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE_PX ? `target of ${Math.round(width)}×${Math.round(height)} pt` : null
}

export function findLayoutDefects (layout) {
  const listDefects = (elements, findDefect) => elements.flatMap((element) => {
    const defect = findDefect(element, layout)
    return defect === null ? [] : [`${defect}: "${getName(element).slice(0, 48)}"`]
  })
  const textElements = findVisibleElements('#root [dir=auto]:not(input)').filter((element) => element.textContent !== '')
  return [...new Set([...listDefects(textElements, findTextDefect), ...listDefects(findVisibleElements(CONTROL_SELECTOR), findControlDefect)])]
}
