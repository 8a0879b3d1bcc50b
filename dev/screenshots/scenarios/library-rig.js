import { LONG_NAME, editSessionFile, recordAndLeave, takeStill } from '../library-steps.js'
import { formRig } from '../scenario-steps.js'

const LONG_DISPLAY_NAME = 'Balcony left, behind the curtain'

export async function fourPhones (api) {
  const { addPhone, tap, capture } = api
  const leader = await addPhone()
  const [follower] = await formRig(api, leader, { followerCount: 3 })
  await recordAndLeave(api, leader)
  await tap('Sessions')
  await tap('Take 1,')
  await capture('rig-detail')
  await tap('Phase')
  await capture('rig-phase', { scrollTo: 'Right,' })
  await tap('Left,')
  await capture('device-sheet')
  await capture('device-sheet-end', { scrollTo: 'Options' })

  await follower.relaunch()
  api.show(follower)
  await tap('Sessions')
  await tap('Take 1,')
  await capture('follower-detail')
}

export async function sixteenPhones (api) {
  const { addPhone, advanceTime, tap, capture } = api
  const leader = await addPhone({ displayName: 'Front centre on the tall tripod!' })
  const getOptions = (index) => ({ recordsMedia: false, ...(index === 1 && { displayName: LONG_DISPLAY_NAME }) })
  const followers = await formRig(api, leader, { followerCount: 15, rigName: 'Studio A, north stage, evening 2', getOptions })
  followers[3].setLatencyMs(350)
  const directory = await recordAndLeave(api, leader, {
    async duringTake () {
      await takeStill(api, leader)
      followers[1].setWifi(false)
      followers.slice(4, 9).forEach((follower) => follower.setThermal('serious'))
      await advanceTime(4500)
    }
  })
  await editSessionFile(leader, directory, () => ({ name: LONG_NAME }))
  await tap('Sessions')
  await tap(`${LONG_NAME},`)
  await capture('sixteen-detail')
  await capture('sixteen-offset', { scrollTo: 'Front high,' })
  await tap('Jitter')
  await capture('sixteen-jitter', { scrollTo: 'Back wide,' })
  await capture('sixteen-timing', { scrollTo: `${LONG_DISPLAY_NAME} lost` })
  await tap(`${LONG_DISPLAY_NAME}, `)
  await capture('sixteen-lost-phone')
  await tap('Done')
  await tap('Still 1')
  await capture('sixteen-still', { scrollTo: 'Other phones' })
}
