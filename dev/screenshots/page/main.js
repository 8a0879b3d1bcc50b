// The page in which a scenario runs. run.js calls `window.harness`, and provides `window.driver`.

import scenarioFiles from 'virtual:scenario-files'

import { createPhoneScreen } from '#dev/browser/phone/phone-screen.jsx'

import { findLayoutDefects } from './find-layout-defects.js'
import { createScenarioApi } from './scenario-api.js'
import { scaleText } from './scale-text.js'

const showScreen = createPhoneScreen(document.getElementById('root'))
let shownPhone = null
let layout = null

function updateScreen () {
  if (shownPhone === null) return
  showScreen({ app: shownPhone.app, layout, status: { ...shownPhone.getConditions(), utcMs: shownPhone.platform.clock.getUtcMs() } })
}

function showPhone (phone) {
  shownPhone = phone
  updateScreen()
}

window.harness = {
  listScenarios: () => Object.entries(scenarioFiles).flatMap(([fileName, scenarios]) => Object.keys(scenarios).map((name) => ({ fileName, name }))),
  runScenario: ({ fileName, name }) => scenarioFiles[fileName][name](createScenarioApi({ rootDirectory: `/${fileName}/${name}`, driver: window.driver, showPhone })),
  setLayout (newLayout) {
    layout = newLayout
    updateScreen()
  },
  scaleText,
  findLayoutDefects: () => findLayoutDefects(layout)
}
