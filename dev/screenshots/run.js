// npm run screenshots -- [FILE_PREFIX…] [--only TEXT] [--variants LIST] [--output-directory DIR] [--picture PATH]
// Runs the scenarios in scenarios/, saves what they capture, and prints the layout defects that it measures.

import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, parse } from 'node:path'
import { parseArgs } from 'node:util'

import { writeContactSheet } from './contact-sheet.js'
import { launchChromium } from './launch-chromium.js'
import { VARIANTS, createPageDriver } from './page-driver.js'
import { SCENARIOS_DIRECTORY, serveScenarios } from './serve-scenarios.js'

const SHEET_CAPTURE_COUNT = 8

function parseOptions () {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      variants: { type: 'string', default: Object.keys(VARIANTS).join(',') },
      'output-directory': { type: 'string', default: 'build/screenshots' },
      picture: { type: 'string' }
    }
  })
  const allFileNames = readdirSync(SCENARIOS_DIRECTORY).map((file) => parse(file).name)
  const fileNames = allFileNames.filter((fileName) => positionals.length === 0 || positionals.some((prefix) => fileName.startsWith(prefix)))
  if (fileNames.length === 0) throw new Error(`No scenario file starts with ${positionals.join(' or ')}. The files are: ${allFileNames.join(', ')}.`)
  if (values.picture && fileNames.length > 1) throw new Error(`--picture takes one scenario file, not ${fileNames.join(', ')}.`)
  const variantNames = values.variants.split(',')
  if (!variantNames.every((name) => name in VARIANTS)) throw new Error(`--variants takes ${Object.keys(VARIANTS).join(', ')}, not ${values.variants}.`)
  return { fileNames, variantNames, namePattern: new RegExp(values.only, 'i'), outputDirectory: values['output-directory'], picturePath: values.picture }
}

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
  if (scenarios.length === 0) reportError(`No scenario's name matches ${namePattern}.`)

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

const options = parseOptions()
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'phaseline-screenshots-'))
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }))

const server = await serveScenarios({ fileNames: options.fileNames, temporaryDirectory })
const browser = await launchChromium()
await runScenarios({ browser, url: server.resolvedUrls.local[0], ...options })
await browser.close()
await server.close()
