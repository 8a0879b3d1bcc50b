// The real App on phones of the test world. Every phone is drawn in one React tree, because React Native Testing
// Library sends events only to the latest render; each phone's queries see only its own screen.

import { act, fireEvent, render, within } from '@testing-library/react-native'
import { View } from 'react-native'

import { createPolling } from '#dev/simulator/polling.js'
import { createTestWorld } from '#test/support/test-world.js'
import { App } from '#views/app.jsx'

const STEP_MS = 100
const DEFAULT_TIMEOUT_MS = 10000
const SAFE_AREA_METRICS = { frame: { x: 0, y: 0, width: 393, height: 852 }, insets: { top: 59, right: 0, bottom: 34, left: 0 } }

const CameraPreview = (props) => <View testID='camera-preview' {...props} />
const VideoPlayer = (props) => <View testID='video-player' {...props} />

const activeWorlds = []

afterEach(() => {
  for (const world of activeWorlds.splice(0)) world.dispose()
  jest.useRealTimers()
})

// Takes the options of createTestWorld and returns the same interface. Time advances inside act(), for React Native's
// own timers too, and each phone gains the members that createPhoneScreen returns.
export function createAppWorld (options = {}) {
  jest.useFakeTimers({ doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'] })
  const world = createTestWorld({ seed: 1, ...options })
  activeWorlds.push(world)
  const appsByTestId = new Map()
  const tree = render(<View />)

  async function advanceTime (durationMs) {
    let remainingMs = durationMs
    do {
      const stepMs = Math.min(STEP_MS, remainingMs)
      await act(async () => {
        await world.advanceTime(stepMs)
        jest.advanceTimersByTime(stepMs)
      })
      remainingMs -= stepMs
    } while (remainingMs > 0)
  }

  const { waitUntil, runUntilSettled } = createPolling({ advanceTime, stepMs: STEP_MS, defaultTimeoutMs: DEFAULT_TIMEOUT_MS })

  // For a change from outside the app, such as a fault, that reaches the screen at once.
  async function perform (runChange) {
    await act(async () => runChange())
    await advanceTime(0)
  }

  // Retries a getBy… query in virtual time. On timeout, the query's own error describes the screen.
  async function findElement (queryElements, getElement, waitOptions) {
    await waitUntil(() => queryElements().length > 0, waitOptions).catch(getElement)
    return getElement()
  }

  async function mountApp (testId, phone, launchCount) {
    const platform = { CameraPreview, VideoPlayer, ...phone.platform }
    appsByTestId.set(testId, <App key={launchCount} store={phone.store} platform={platform} initialMetrics={SAFE_AREA_METRICS} />)
    tree.rerender(<View>{[...appsByTestId].map(([id, app]) => <View key={id} testID={id}>{app}</View>)}</View>)
    await advanceTime(0)
  }

  function createPhoneScreen (testId, phone) {
    const screen = within(tree.getByTestId(testId))
    let launchCount = 0

    const findByRole = (role, name, waitOptions) => findElement(() => screen.queryAllByRole(role, { name }), () => screen.getByRole(role, { name }), waitOptions)

    return {
      screen,
      dispatch: async (action) => runUntilSettled((await act(async () => ({ result: phone.store.dispatch(action) }))).result),
      findByRole,
      findByText: (text, waitOptions) => findElement(() => screen.queryAllByText(text), () => screen.getByText(text), waitOptions),
      findByLabel: (label, waitOptions) => findElement(() => screen.queryAllByLabelText(label), () => screen.getByLabelText(label), waitOptions),

      // Waits until the control is shown and enabled.
      async press (name, { role = 'button' } = {}) {
        const query = { name, disabled: false }
        fireEvent.press(await findElement(() => screen.queryAllByRole(role, query), () => screen.getByRole(role, query)))
        await advanceTime(0)
      },

      async typeText (label, text) {
        fireEvent.changeText(screen.getByLabelText(label), text)
        await advanceTime(0)
      },

      async relaunchApp () {
        await act(() => phone.relaunch())
        await mountApp(testId, phone, ++launchCount)
      }
    }
  }

  async function addPhone (phoneOptions = {}) {
    const phone = await act(() => world.addPhone(phoneOptions))
    const testId = `phone-${appsByTestId.size}`
    await mountApp(testId, phone, 0)
    return Object.assign(phone, createPhoneScreen(testId, phone))
  }

  return { ...world, addPhone, advanceTime, waitUntil, runUntilSettled, perform }
}
