// Starts the Chromium named by CHROMIUM_PATH, or else the one on PATH.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { chromium } from 'playwright-core'

export function launchChromium () {
  const executablePath = process.env.CHROMIUM_PATH ?? process.env.PATH.split(delimiter).map((directory) => join(directory, 'chromium')).find(existsSync)
  if (executablePath === undefined) throw new Error('No chromium on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.')
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] })
}
