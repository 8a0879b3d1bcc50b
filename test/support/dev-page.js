// Runs `npm run dev`'s server with a temporary data directory, and opens its page in Chromium.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs, { readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'

import { launchChromium } from '#dev/screenshots/launch-chromium.js'
import { readPackage } from '#test/support/read-package.js'
import { PROJECT_DIRECTORY, createTemporaryDirectory } from '#test/support/simulate-command.js'

const ACTION_TIMEOUT_MS = 60000
const VITE_ARGUMENTS = ['node_modules/vite/bin/vite.js', '--config', 'dev/browser/vite.config.js', '--port', '0']

function readServerOrigin (serverProcess) {
  return new Promise((resolve, reject) => {
    let output = ''
    serverProcess.stdout.on('data', (chunk) => {
      output += chunk
      const match = output.match(/(http:\/\/127\.0\.0\.1:\d+)\//)
      if (match) resolve(match[1])
    })
    serverProcess.on('exit', (exitCode) => reject(new Error(`The dev server exited with code ${exitCode}: ${output}`)))
  })
}

async function startDevServer () {
  const dataDirectory = createTemporaryDirectory()
  const env = { ...process.env, NODE_ENV: 'development', NO_COLOR: '1', PHASELINE_DATA_DIRECTORY: dataDirectory }
  const serverProcess = spawn(process.execPath, VITE_ARGUMENTS, { cwd: PROJECT_DIRECTORY, env, stdio: ['pipe', 'pipe', 'inherit'] })
  const origin = await readServerOrigin(serverProcess)

  async function stop () {
    serverProcess.kill()
    await once(serverProcess, 'exit')
    rmSync(dataDirectory, { recursive: true, force: true })
  }

  return { origin, dataDirectory, stop }
}

// Matches the timer from `minimumS` to 59 s, so that a slow machine cannot miss it.
function createTimerPattern (minimumS) {
  const secondTexts = Array.from({ length: 60 - minimumS }, (_, index) => String(minimumS + index).padStart(2, '0'))
  return new RegExp(`^00:00:(${secondTexts.join('|')})$`)
}

function createPhoneHandle ({ page, dataDirectory, phoneNumber }) {
  const panel = page.getByRole('region', { name: `Phone ${phoneNumber}`, exact: true })
  const screen = panel.frameLocator('iframe')
  const phoneDirectory = join(dataDirectory, `phone-${phoneNumber}`)
  const sessionsDirectory = join(phoneDirectory, 'Documents', 'Sessions')

  // A string `name` is a whole accessible name. Of several matches the last is on top.
  const getControl = (name) => screen.getByRole('button', { name, exact: true }).last()
  const tap = (name) => getControl(name).click()

  return {
    screen,
    phoneDirectory,
    tap,
    waitForControl: (name) => getControl(name).waitFor(),
    getControlName: (name) => getControl(name).getAttribute('aria-label'),
    async openSession (name) {
      await tap('Sessions')
      await tap(new RegExp(`^${name},`))
    },
    type: (label, text) => screen.getByRole('textbox', { name: label }).fill(text),
    waitForRecordedSeconds: (minimumS) => screen.getByRole('timer').getByText(createTimerPattern(minimumS)).waitFor(),
    pressSwitch: (name) => panel.getByRole('button', { name }).click(),
    waitForText: (text) => screen.getByText(text).filter({ visible: true }).first().waitFor(),
    readPackages: () => readdirSync(sessionsDirectory).map((name) => readPackage(fs, join(sessionsDirectory, name)))
  }
}

// `problems` collects console errors, uncaught exceptions and requests to any other origin.
export async function openDevPage () {
  const server = await startDevServer()
  const browser = await launchChromium()
  const page = await browser.newPage({ viewport: { width: 1440, height: 900 }, reducedMotion: 'reduce' })
  page.setDefaultTimeout(ACTION_TIMEOUT_MS)

  const problems = []
  page.on('console', (message) => message.type() === 'error' && problems.push(`console error: ${message.text()} ${message.location().url}`))
  page.on('pageerror', (error) => problems.push(`uncaught exception: ${error.stack}`))
  page.on('request', (request) => new URL(request.url()).origin !== server.origin && problems.push(`foreign request: ${request.url()}`))
  // Without Vite's WebSocket, saving a source file cannot reload the page in the middle of a test.
  await page.routeWebSocket(({ host }) => host === new URL(server.origin).host, () => {})
  await page.goto(server.origin)

  return {
    page,
    problems,
    getPhone: (phoneNumber) => createPhoneHandle({ page, dataDirectory: server.dataDirectory, phoneNumber }),
    async close () {
      await browser.close()
      await server.stop()
    }
  }
}
