// The entry point of each phone's iframe. The page that holds it calls `showScreen`.

import { createPhoneScreen } from './phone-screen.jsx'

window.showScreen = createPhoneScreen(document.getElementById('root'))
