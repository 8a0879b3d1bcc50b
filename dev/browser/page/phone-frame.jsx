// A phone's body around an iframe, which gives the app a window of the phone's size.

import { useEffect, useState } from 'react'

const STATUS_INTERVAL_MS = 5000

export function PhoneFrame ({ title, phone, app, layout }) {
  const [screen, setScreen] = useState(null)
  const { hasWifi, batteryPct } = phone.getConditions()

  useEffect(() => {
    const updateScreen = () => screen?.showScreen({ app, layout, status: { hasWifi, batteryPct, utcMs: Date.now() } })
    updateScreen()
    const timer = setInterval(updateScreen, STATUS_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [screen, app, layout, hasWifi, batteryPct])

  return (
    <div className='phone-body' style={{ '--width': layout.width, '--height': layout.height, '--corner-radius': layout.cornerRadius }}>
      <iframe title={title} src='/phone.html' onLoad={(event) => setScreen({ showScreen: event.target.contentWindow.showScreen })} />
      {app === null && <p>Phaseline is not running</p>}
    </div>
  )
}
