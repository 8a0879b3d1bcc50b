// What iOS draws over an app: the status bar, the Dynamic Island and the home indicator.

import { format } from 'date-fns'

function StatusIcons ({ hasWifi, batteryPct }) {
  return (
    <svg viewBox='0 0 54 13'>
      <path opacity={hasWifi ? 1 : 0.25} d='M9 13 .4 4.2a12.2 12.2 0 0 1 17.2 0z' />
      <rect x='26.5' y='.5' width='24' height='12' rx='3.5' fill='none' stroke='currentColor' opacity='.45' />
      <rect x='28' y='2' width={0.21 * batteryPct} height='9' rx='2' />
      <path d='M52 4.5a2.2 2.2 0 0 1 0 4z' opacity='.45' />
    </svg>
  )
}

export function SystemChrome ({ layout, status }) {
  return (
    <div aria-hidden>
      {!layout.isLandscape && (
        <div className={layout.hasIsland ? 'status-bar beside-island' : 'status-bar'} style={{ height: layout.insets.top }}>
          {format(status.utcMs, 'H:mm')}
          <StatusIcons {...status} />
        </div>
      )}
      {layout.hasIsland && <div className={layout.isLandscape ? 'island landscape' : 'island'} />}
      {layout.hasIsland && <div className='home-indicator' />}
    </div>
  )
}
