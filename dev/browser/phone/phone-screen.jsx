// One phone's display: the real app, with the simulated platform passed in, under the system chrome.
// It fills its document, because React Native takes the window's size from there.

import { createRoot } from 'react-dom/client'

import { App } from '#views/app.jsx'

import { createCameraPreview } from './camera-preview.jsx'
import { SystemChrome } from './system-chrome.jsx'
import { createVideoPlayer } from './video-player.jsx'

import './phone-screen.css'

export function createPhoneScreen (container) {
  const root = createRoot(container)
  const appElements = new WeakMap()

  // One element per launch, so that a change of the status bar does not render the app again.
  function getAppElement ({ store, platform, launchId, footage, getPreviewState }) {
    if (!appElements.has(store)) {
      const CameraPreview = createCameraPreview({ footage, getPreviewState })
      const VideoPlayer = createVideoPlayer({ footage, clock: platform.clock })
      appElements.set(store, <App key={launchId} store={store} platform={{ ...platform, CameraPreview, VideoPlayer }} />)
    }
    return appElements.get(store)
  }

  // `app` is null while the app is not running.
  return function showScreen ({ app, layout, status }) {
    const { top, right, bottom, left } = layout.insets
    document.body.style.setProperty('--safe-area-insets', `${top}px ${right}px ${bottom}px ${left}px`)
    root.render(<>{app && getAppElement(app)}<SystemChrome layout={layout} status={status} /></>)
  }
}
