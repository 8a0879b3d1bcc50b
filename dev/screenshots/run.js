// npm run screenshots: runs the scenarios in scenarios/, saves what they capture, and prints the layout defects that it measures.

import { mkdirSync } from 'node:fs'
import { join, parse } from 'node:path'

import { runCommand } from '#dev/run-command.js'
import { createTemporaryDirectoryUntilExit } from '#dev/temporary-directory.js'

import { writeContactSheet } from './contact-sheet.js'
import { launchChromium } from './launch-chromium.js'
import { createPageDriver } from './page-driver.js'
import { USAGE, parseOptions } from './parse-options.js'
import { serveScenarios } from './serve-scenarios.js'

const SHEET_CAPTURE_COUNT = 8

async function openPage (browser, url, reportError) {
  const page = await browser.newPage({ deviceScaleFactor: 2, reducedMotion: 'reduce', timezoneId: 'UTC', locale: 'en-US' })
  page.on('pageerror', (error) => reportError(error.stack))
  page.on('console', (message) => message.type() === 'error' && reportError(`${message.text()} ${message.location().url}`))
  await page.goto(url)
  return page
}

function reportError (message) {
  console.error(`  error: ${message}`)
  process.exitCode = 1
}

async function runScenario ({ browser, url, scenario, variantNames, outputDirectory }) {
  const captures = []
  const page = await openPage(browser, url, reportError)
  const driver = createPageDriver({ page, variantNames, outputDirectory, onCapture: (capture) => captures.push(capture) })
  try {
    await page.exposeFunction('driver', (command, ...parameters) => driver[command](...parameters))
    await driver.resetLayout()
    await page.evaluate((value) => window.harness.runScenario(value), scenario)
  } catch (error) {
    const path = join(outputDirectory, `failed.${scenario.name}.png`)
    await page.screenshot({ path })
    reportError(`${error.message}\n  The screen at that point: ${path}`)
  }
  await page.close()
  for (const { path, defects } of captures) defects.forEach((defect) => console.log(`  ${parse(path).name}: ${defect}`))
  return captures
}

async function writeContactSheets ({ browser, captures, outputDirectory }) {
  for (const isLandscape of [false, true]) {
    const sheetCaptures = captures.filter(({ layout }) => layout.isLandscape === isLandscape)
    for (let sheetIndex = 0; sheetIndex * SHEET_CAPTURE_COUNT < sheetCaptures.length; sheetIndex++) {
      const path = join(outputDirectory, `sheet-${isLandscape ? 'landscape-' : ''}${sheetIndex + 1}.png`)
      const startIndex = sheetIndex * SHEET_CAPTURE_COUNT
      await writeContactSheet({ browser, path, captures: sheetCaptures.slice(startIndex, startIndex + SHEET_CAPTURE_COUNT), columnCount: isLandscape ? 2 : 4 })
      console.log(path)
    }
  }
}

async function runScenarios ({ browser, url, fileNames, namePattern, variantNames, outputDirectory: rootDirectory, picturePath }) {
  const listPage = await openPage(browser, url, reportError)
  const scenarios = (await listPage.evaluate(() => window.harness.listScenarios())).filter(({ name }) => namePattern.test(name))
  await listPage.close()
  if (scenarios.length === 0) throw new Error(`No scenario's name matches ${namePattern}.`)

  for (const fileName of fileNames) {
    const outputDirectory = join(rootDirectory, fileName)
    mkdirSync(outputDirectory, { recursive: true })
    const captures = []
    for (const scenario of scenarios.filter((candidate) => candidate.fileName === fileName)) {
      console.log(`${fileName}: ${scenario.name}`)
      captures.push(...await runScenario({ browser, url, scenario, variantNames, outputDirectory }))
    }
    await writeContactSheets({ browser, captures, outputDirectory })
    if (picturePath) await writeContactSheet({ browser, captures, path: picturePath, columnCount: captures.length, scale: 1.5, hasCaptions: false })
  }
}

async function captureScreenshots (options) {
  const browser = await launchChromium()
  let server
  try {
    server = await serveScenarios({ fileNames: options.fileNames, temporaryDirectory: createTemporaryDirectoryUntilExit() })
    await runScenarios({ browser, url: server.resolvedUrls.local[0], ...options })
  } finally {
    await browser.close()
    await server?.close()
  }
}

await runCommand({ usage: USAGE, parseOptions, runWithOptions: captureScreenshots })
