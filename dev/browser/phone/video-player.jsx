// Not every browser decodes HEVC. A simulated movie is the clip on a loop, so this plays the clip's JPEG frames
// at the times in the movie's frames.jsonl.

import { useEffect, useEffectEvent, useRef, useState } from 'react'

import { NS_PER_S } from '#core/common/units.js'

import { LetterboxedCanvas } from './letterboxed-canvas.jsx'
import { paintFrame } from './paint-frame.js'

const TICK_INTERVAL_MS = 33

async function loadFrameTimesS (movieUri) {
  const response = await fetch(new URL('frames.jsonl', movieUri))
  if (!response.ok) throw new Error(`No frames.jsonl beside ${movieUri}: status ${response.status}.`)
  const completeLines = (await response.text()).split('\n').slice(0, -1)
  if (completeLines.length === 0) throw new Error(`${movieUri} has no frames.`)
  const timesNs = completeLines.map((line) => JSON.parse(line).hostTimeNs)
  return timesNs.map((timeNs) => (timeNs - timesNs[0]) / NS_PER_S)
}

export function createVideoPlayer ({ footage, clock }) {
  return function VideoPlayer ({ uri, isPaused, positionS = 0, onProgress, onEnd, onError, style }) {
    const canvasRef = useRef(null)
    const playheadRef = useRef(0)
    const [frameTimesS, setFrameTimesS] = useState(null)

    const reportError = useEffectEvent((error) => onError?.(error))
    const showTime = useEffectEvent((timeS) => {
      playheadRef.current = timeS
      paintFrame(canvasRef.current, { footage, frameIndex: frameTimesS.findLastIndex((frameTimeS) => frameTimeS <= timeS) })
    })
    const advancePlayhead = useEffectEvent(() => {
      const durationS = frameTimesS.at(-1)
      showTime(Math.min(durationS, playheadRef.current + TICK_INTERVAL_MS / 1000))
      onProgress?.(playheadRef.current)
      if (playheadRef.current === durationS) onEnd?.()
    })

    useEffect(() => {
      loadFrameTimesS(uri).then(setFrameTimesS, (error) => reportError(error))
    }, [uri])

    useEffect(() => {
      if (frameTimesS) showTime(positionS)
    }, [frameTimesS, positionS])

    useEffect(() => {
      if (!frameTimesS || isPaused) return
      const timer = clock.setInterval(() => advancePlayhead(), TICK_INTERVAL_MS)
      return () => clock.clearInterval(timer)
    }, [frameTimesS, isPaused])

    return <LetterboxedCanvas ref={canvasRef} style={style} />
  }
}
