// Draws screenshots side by side as phones, in one image.

import { readFileSync } from 'node:fs'

const GAP_PX = 28

function renderFigure ({ name, variantName, layout, path }, hasCaption) {
  const image = `<img width="${layout.width}" style="display: block; border-radius: ${layout.cornerRadius}px" src="data:image/png;base64,${readFileSync(path, 'base64')}">`
  return `<div>${image}${hasCaption ? `<p style="margin: 6px 0 0">${name} · ${variantName}</p>` : ''}</div>`
}

export async function writeContactSheet ({ browser, captures, path, columnCount, scale = 1, hasCaptions = true }) {
  const page = await browser.newPage({ deviceScaleFactor: scale })
  const gridStyle = `display: inline-grid; grid-template-columns: repeat(${Math.min(columnCount, captures.length)}, auto); gap: ${GAP_PX}px; padding: ${GAP_PX}px`
  const figures = captures.map((capture) => renderFigure(capture, hasCaptions)).join('')
  await page.setContent(`<body style="margin: 0"><main style="${gridStyle}; background: #d0cbc2; font: 14px monospace">${figures}</main>`)
  await page.locator('main').screenshot({ path })
  await page.close()
}
