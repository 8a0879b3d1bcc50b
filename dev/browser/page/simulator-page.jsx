import { useState, useSyncExternalStore } from 'react'

import { PHONE_MODELS } from '#dev/simulator/phone-models.js'

import { PhonePanel } from './phone-panel.jsx'

const ZOOM_PERCENTAGES = [50, 67, 80, 100]
// The page's header, a phone's title and body, and its buttons, at 100%.
const FIXED_HEIGHT_PX = 170
const PHONE_HEIGHT_PX = 876

const getFittingZoomPct = () => ZOOM_PERCENTAGES.findLast((zoomPct) => FIXED_HEIGHT_PX + PHONE_HEIGHT_PX * zoomPct / 100 <= innerHeight) ?? ZOOM_PERCENTAGES[1]

export function SimulatorPage ({ phoneList }) {
  const entries = useSyncExternalStore(phoneList.subscribe, phoneList.getEntries)
  const [modelKey, setModelKey] = useState(Object.keys(PHONE_MODELS)[0])
  const [zoomPct, setZoomPct] = useState(getFittingZoomPct)

  return (
    <>
      <header className='page-header'>
        <h1>Phaseline</h1>
        <p>The real app on simulated phones. Lead a rig on one, and join it from the others. Takes are saved in <b>.simulator/</b></p>
        <select aria-label='Zoom' value={zoomPct} onChange={(event) => setZoomPct(Number(event.target.value))}>
          {ZOOM_PERCENTAGES.map((value) => <option key={value} value={value}>{value}%</option>)}
        </select>
        <div className='add-phone'>
          <select aria-label='Model to add' value={modelKey} onChange={(event) => setModelKey(event.target.value)}>
            {Object.entries(PHONE_MODELS).map(([key, { name }]) => <option key={key} value={key}>{name}</option>)}
          </select>
          <button className='primary' disabled={phoneList.isFull()} onClick={() => phoneList.addPhone(modelKey)}>Add phone</button>
        </div>
      </header>
      <main style={{ '--zoom': zoomPct / 100 }}>
        {entries.map(({ phone, phoneIndex }) => phone && (
          <PhonePanel key={phoneIndex} phone={phone} phoneIndex={phoneIndex} onRemove={() => phoneList.removePhone(phoneIndex)} />
        ))}
        {entries.length === 0 && <p>No phones. Add one above.</p>}
      </main>
    </>
  )
}
