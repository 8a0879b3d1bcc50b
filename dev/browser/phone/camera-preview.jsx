// The simulated camera's image: the clip's current frame, with the visible effects of the camera's controls.

import { useEffect, useRef } from 'react'
import { useWindowDimensions } from 'react-native'

import { clamp } from '#core/common/math.js'

import { LetterboxedCanvas } from './letterboxed-canvas.jsx'
import { paintFrame } from './paint-frame.js'

const DISPLAY_GAMMA = 2.2
const MAX_BLUR_PX = 12
const IN_FOCUS_RANGE = 0.05

// A setting above the scene's temperature turns the image amber, and a positive tint turns it magenta.
function getCastColor ({ wbK, sceneWbK, tint }) {
  const warmth = (1e6 / sceneWbK - 1e6 / wbK) / 500
  const gains = [Math.exp(warmth), Math.exp(-tint / 600), Math.exp(-warmth)]
  return `rgb(${gains.map((gain) => Math.round(255 * gain / Math.max(...gains))).join(' ')})`
}

function getFilter ({ brightnessEv, focus, sceneFocus, logProfile }) {
  const blurPx = MAX_BLUR_PX * clamp(Math.abs(focus - sceneFocus) - IN_FOCUS_RANGE, 0, 1)
  return `brightness(${2 ** (brightnessEv / DISPLAY_GAMMA)}) blur(${blurPx}px) ${logProfile ? 'contrast(0.62) saturate(0.7)' : ''}`
}

export function createCameraPreview ({ footage, getPreviewState }) {
  return function CameraPreview ({ style }) {
    const canvasRef = useRef(null)
    const { width, height } = useWindowDimensions()
    const isLandscape = width > height

    useEffect(() => {
      const canvas = canvasRef.current
      let paintedFrameIndex = null
      let animationFrameId = requestAnimationFrame(function updateCanvas () {
        animationFrameId = requestAnimationFrame(updateCanvas)
        const state = getPreviewState()
        if (state === null || state.clipFrameIndex === paintedFrameIndex) return
        paintedFrameIndex = state.clipFrameIndex
        paintFrame(canvas, { footage, frameIndex: state.clipFrameIndex, isLandscape, castColor: getCastColor(state) })
        canvas.style.filter = getFilter(state)
      })
      return () => cancelAnimationFrame(animationFrameId)
    }, [isLandscape])

    return <LetterboxedCanvas ref={canvasRef} style={style} />
  }
}
