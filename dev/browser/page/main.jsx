// The entry point of `npm run dev`.

import { createRoot } from 'react-dom/client'

import { LIGHT_THEME } from '#styles/themes.js'

import { createBrowserWorld } from '../platform/browser-world.js'
import { createPhoneList } from './phone-list.js'
import { runInRealTime } from './run-in-real-time.js'
import { SimulatorPage } from './simulator-page.jsx'

import './page.css'

for (const [role, color] of Object.entries(LIGHT_THEME)) document.body.style.setProperty(`--${role}`, color)

// Session ids derive from the seed, and packages outlive the page, so each load needs its own.
const [seed] = crypto.getRandomValues(new Uint32Array(1))
const world = createBrowserWorld({ seed, getUtcMs: Date.now })
runInRealTime(world)

createRoot(document.getElementById('root')).render(<SimulatorPage phoneList={createPhoneList(world)} />)
