// One phone with its switches.

import { useState } from 'react'

import { getScreenLayout } from '../phone/screen-sizes.js'
import { FaultPanel } from './fault-panel.jsx'
import { SWITCHES_RESET_BY_LAUNCH } from './fault-switches.js'
import { PhoneFrame } from './phone-frame.jsx'
import { getPhoneDirectory } from './start-phone.js'

export function PhonePanel ({ phone, phoneIndex, onRemove }) {
  const [app, setApp] = useState(phone.app)
  const [isLandscape, setIsLandscape] = useState(false)
  const [selections, setSelections] = useState({})
  const title = `Phone ${phoneIndex + 1}`

  function forceQuit () {
    phone.forceQuit()
    setApp(null)
  }

  function relaunch () {
    phone.relaunch()
    setApp(phone.app)
    setSelections((current) => ({ ...current, ...SWITCHES_RESET_BY_LAUNCH }))
  }

  function selectOption ({ label, options, applyValue, needsRelaunch }, optionLabel) {
    applyValue(phone, options[optionLabel])
    setSelections((current) => ({ ...current, [label]: optionLabel }))
    if (needsRelaunch && app !== null) relaunch()
  }

  return (
    <section className='phone-panel' aria-label={title}>
      <header>
        <h2>{phone.model.name}</h2>
        <span>{getPhoneDirectory(phoneIndex).slice(1)}/</span>
      </header>
      <PhoneFrame title={title} phone={phone} app={app} layout={getScreenLayout('medium', isLandscape)} />
      <div className='phone-actions'>
        <button onClick={() => setIsLandscape(!isLandscape)}>Rotate</button>
        {app === null ? <button className='primary' onClick={relaunch}>Relaunch</button> : <button onClick={forceQuit}>Force quit</button>}
        <button onClick={onRemove}>Remove</button>
      </div>
      <FaultPanel model={phone.model} selections={selections} onSelect={selectOption} />
    </section>
  )
}
