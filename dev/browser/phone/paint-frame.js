// Draws one frame of a clip upright. The clips are shot in portrait, so in landscape the empty stage fills the sides.

const FEATHER_FRACTION = 0.05

function extendWithStage (context, stage, frameWidth) {
  const { width, height } = context.canvas
  const mask = context.createLinearGradient((width - frameWidth) / 2, 0, (width + frameWidth) / 2, 0)
  mask.addColorStop(0, 'transparent')
  mask.addColorStop(FEATHER_FRACTION, 'black')
  mask.addColorStop(1 - FEATHER_FRACTION, 'black')
  mask.addColorStop(1, 'transparent')
  context.globalCompositeOperation = 'destination-in'
  context.fillStyle = mask
  context.fillRect(0, 0, width, height)
  context.globalCompositeOperation = 'destination-over'
  context.drawImage(stage, 0, 0, width, height)
}

// `castColor` is multiplied into the image.
export function paintFrame (canvas, { footage, frameIndex, isLandscape = false, castColor = 'white' }) {
  const frame = footage.frames[frameIndex % footage.frames.length]
  const width = isLandscape ? frame.width ** 2 / frame.height : frame.height
  // Setting a size allocates a new buffer, even if it is the same size.
  if (canvas.width !== width) Object.assign(canvas, { width, height: frame.width })

  const context = canvas.getContext('2d')
  context.reset()
  context.setTransform(0, 1, -1, 0, (canvas.width + frame.height) / 2, 0)
  context.drawImage(frame, 0, 0)
  context.resetTransform()
  if (isLandscape) extendWithStage(context, footage.stage, frame.height)

  context.globalCompositeOperation = 'multiply'
  context.fillStyle = castColor
  context.fillRect(0, 0, canvas.width, canvas.height)
}
