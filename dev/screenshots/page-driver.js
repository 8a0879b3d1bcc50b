// The commands that a scenario sends out of the page: real input, and screenshots in each variant.

import { join } from 'node:path'

import { SCREENS, getScreenLayout } from '#dev/browser/phone/screen-sizes.js'

export const VARIANTS = {
  ...Object.fromEntries(Object.keys(SCREENS).map((screenName) => [screenName, { screenName, fontScale: 1 }])),
  'large-text': { screenName: 'small', fontScale: 1.65 }
}

const INPUT_TIMEOUT_MS = 10000
const LAYOUT_SETTLE_MS = 120
const UNHIDDEN_SELECTOR = ':not([aria-hidden=true] *, [inert] *):visible'

// `onCapture` receives `{ name, variantName, layout, path, defects }`.
export function createPageDriver ({ page, variantNames, outputDirectory, onCapture }) {
  async function waitForLayout () {
    await page.waitForTimeout(LAYOUT_SETTLE_MS)
    await page.evaluate(async () => {
      await Promise.allSettled([document.fonts.ready, ...[...document.images].map((image) => image.decode())])
      for (let frameCount = 0; frameCount < 3; frameCount++) await new Promise((resolve) => requestAnimationFrame(resolve))
    })
  }

  async function setLayout (layout) {
    await page.setViewportSize({ width: layout.width, height: layout.height })
    await page.evaluate((value) => window.harness.setLayout(value), layout)
    await waitForLayout()
  }

  const resetLayout = () => setLayout(getScreenLayout('medium', false))

  // An accessibility label or a visible text: the whole of one if there is such an element, otherwise a part of one.
  // Of several matches the last is on top.
  async function findElement (name) {
    const locate = (exact) => page.getByLabel(name, { exact }).or(page.getByText(name, { exact })).and(page.locator(UNHIDDEN_SELECTOR))
    await waitForLayout()
    return (await locate(true).count() > 0 ? locate(true) : locate(false)).last()
  }

  async function captureVariant ({ name, variantName, isLandscape, scrollTo }) {
    const { screenName, fontScale } = VARIANTS[variantName]
    const layout = getScreenLayout(screenName, isLandscape)
    await setLayout(layout)
    if (fontScale !== 1) {
      await page.evaluate((value) => window.harness.scaleText(value), fontScale)
      await waitForLayout()
    }
    if (scrollTo) await (await findElement(scrollTo)).evaluate((element) => element.scrollIntoView({ block: 'center' }), null, { timeout: INPUT_TIMEOUT_MS })

    const path = join(outputDirectory, `${name}.${variantName}${isLandscape ? '.landscape' : ''}.png`)
    await page.screenshot({ path, caret: 'hide' })
    onCapture({ name, variantName, layout, path, defects: await page.evaluate(() => window.harness.findLayoutDefects()) })
    await page.evaluate(() => window.harness.scaleText(1))
  }

  return {
    resetLayout,
    tap: async (name) => (await findElement(name)).click({ timeout: INPUT_TIMEOUT_MS }),
    type: (label, text) => page.getByRole('textbox', { name: label }).last().fill(text, { timeout: INPUT_TIMEOUT_MS }),

    async capture (name, { landscape = false, scrollTo }) {
      await page.mouse.move(0, 0)
      for (const isLandscape of landscape ? [false, true] : [false]) {
        for (const variantName of variantNames) await captureVariant({ name, variantName, isLandscape, scrollTo })
      }
      await resetLayout()
    }
  }
}
