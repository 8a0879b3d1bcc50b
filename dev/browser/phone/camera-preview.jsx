// The simulated camera's image: the clip's current frame, with the visible effects of the camera's controls.

import { useEffect, useRef } from 'react'
import { useWindowDimensions } from 'react-native'

import { LetterboxedCanvas } from './letterboxed-canvas.jsx'
import { paintFrame } from './paint-frame.js'

const DISPLAY_GAMMA = 2.2
const MIN_VISIBLE_EV = 0.3
const MAX_BLUR_PX = 12
const IN_FOCUS_RANGE = 0.05

// A setting above the scene's temperature turns the image amber, and a positive tint turns it magenta.
function getCastColor ({ wbK, sceneWbK, tint }) {
  const warmth = (1e6 / sceneWbK - 1e6 / wbK) / 500
  const gains = [Math.exp(warmth), Math.exp(-tint / 600), Math.exp(-warmth)]
  return `rgb(${gains.map((gain) => Math.round(255 * gain / Math.max(...gains))).join(' ')})`
}

// Effects that change nothing are left out, because each one is slow without a GPU.
function getFilter ({ brightnessEv, focus, sceneFocus, logProfile }) {
  const blurPx = MAX_BLUR_PX * (Math.abs(focus - sceneFocus) - IN_FOCUS_RANGE)
  return [
    Math.abs(brightnessEv) > MIN_VISIBLE_EV && `brightness(${2 ** (brightnessEv / DISPLAY_GAMMA)})`,
    blurPx > 0 && `blur(${blurPx}px)`,
    logProfile && 'contrast(0.62) saturate(0.7)'
  ].filter(Boolean).join(' ')
}

export function createCameraPreview ({ footage, getPreviewState }) {
  return function CameraPreview ({ style }) {
    const canvasRef = useRef(null)
    const { width, height } = useWindowDimensions()
    const isLandscape = width > height

    useEffect(() => {
      const canvas = canvasRef.current
      let paintedKey = null
      let animationFrameId = requestAnimationFrame(function updateCanvas () {
        animationFrameId = requestAnimationFrame(updateCanvas)
        const state = getPreviewState()
        if (state === null) return
        canvas.style.filter = getFilter(state)

        const frameIndex = state.clipFrameIndex % footage.frames.length
        const castColor = getCastColor(state)
        const key = `${frameIndex} ${castColor}`
        if (key !== paintedKey) paintFrame(canvas, { footage, frameIndex, isLandscape, castColor })
        paintedKey = key
      })
      return () => cancelAnimationFrame(animationFrameId)
    }, [isLandscape])

    return <LetterboxedCanvas ref={canvasRef} style={style} />
  }
}
