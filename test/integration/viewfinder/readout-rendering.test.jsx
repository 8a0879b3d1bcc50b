// An element that renders again receives a new props object.

import { readoutsUpdated } from '#core/common/readouts.js'
import { BYTES_PER_GB } from '#core/common/units.js'
import { leadRig } from '#test/support/capture-flows.js'
import { createAppWorld } from '#test/support/render-app.jsx'

let world, leader

const getTextProps = (text) => leader.screen.getAllByText(text, { includeHiddenElements: true }).map(({ props }) => props)

async function publishOffsets (offsetsUs) {
  const [member] = leader.getState().rig.members
  const members = offsetsUs.map((clockOffsetUs, index) => ({
    ...member,
    isLeader: false,
    device: { ...member.device, id: String(index), displayName: `Phone ${index}` },
    sync: { ...member.sync, badge: 'good', clockOffsetUs }
  }))
  await world.perform(() => leader.store.dispatch(readoutsUpdated({ rig: { members } })))
}

async function listRenderedTexts (text, runChange) {
  const previousProps = getTextProps(text)
  await runChange()
  return getTextProps(text).filter((props) => !previousProps.includes(props)).map(({ children }) => children)
}

beforeEach(async () => {
  world = createAppWorld()
  leader = await leadRig(world)
  await publishOffsets([10, 20, 30])
})

test('a new offset renders only that phone’s row', async () => {
  expect(await listRenderedTexts(/^Phone \d$/, () => publishOffsets([10, 21, 30]))).toEqual(['Phone 1'])
})

test('a new offset renders that phone’s cell, and no row of the page under the viewfinder', async () => {
  await leader.press('Open viewfinder')
  expect(await listRenderedTexts(/^Phone \d$/, () => publishOffsets([10, 21, 30]))).toEqual(['Phone 1'])
})

test('a change of free storage does not render Settings', async () => {
  await leader.press('Settings')
  const publishFreeBytes = () => world.perform(() => leader.store.dispatch(readoutsUpdated({ device: { freeBytes: 50 * BYTES_PER_GB } })))
  expect(await listRenderedTexts('Storage reserve', publishFreeBytes)).toEqual([])
})
