import { act, render } from '@testing-library/react-native'
import { useImperativeHandle } from 'react'

import { createVideoPlayer } from '#platform/video-player.jsx'

const URI = 'file:///Documents/Sessions/take/video.mov'

function renderPlayer (props) {
  const seek = jest.fn()
  const Video = jest.fn(function useVideoHandle ({ ref }) {
    useImperativeHandle(ref, () => ({ seek }))
    return null
  })
  const VideoPlayer = createVideoPlayer(Video)
  const { rerender } = render(<VideoPlayer uri={URI} isPaused positionS={0} {...props} />)
  const getVideoProps = () => Video.mock.lastCall[0]
  return {
    seek,
    getVideoProps,
    loadMovie: () => act(() => getVideoProps().onLoad({})),
    setProps: (nextProps) => rerender(<VideoPlayer uri={URI} isPaused positionS={0} {...props} {...nextProps} />)
  }
}

test('the player is muted, so it does not activate the audio session', () => {
  expect(renderPlayer().getVideoProps().muted).toBe(true)
})

test('the first seek waits until the movie loads', () => {
  const { seek, loadMovie } = renderPlayer({ positionS: 2 })
  expect(seek).not.toHaveBeenCalled()
  loadMovie()
  expect(seek.mock.calls).toEqual([[2, 0]])
})

test('a new positionS seeks with no tolerance', () => {
  const { seek, loadMovie, setProps } = renderPlayer()
  loadMovie()
  setProps({ positionS: 1.5 })
  expect(seek).toHaveBeenLastCalledWith(1.5, 0)
})

test('resuming does not seek', () => {
  const { seek, loadMovie, setProps } = renderPlayer()
  loadMovie()
  setProps({ isPaused: false })
  expect(seek).toHaveBeenCalledTimes(1)
})

test('onProgress receives seconds', () => {
  const onProgress = jest.fn()
  renderPlayer({ onProgress }).getVideoProps().onProgress({ currentTime: 3.25 })
  expect(onProgress).toHaveBeenCalledWith(3.25)
})

test('onError receives an error that names the movie', () => {
  const onError = jest.fn()
  renderPlayer({ onError }).getVideoProps().onError({ error: { localizedDescription: 'Cannot Open' } })
  expect(onError).toHaveBeenCalledWith(new Error(`Cannot play ${URI}: Cannot Open`))
})
