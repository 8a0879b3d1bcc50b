// The parts of the platform that share the camera: they use one native module and one preview output.

import { createCameraPreview } from '#platform/camera-preview.jsx'
import { createCamera } from '#platform/camera.js'
import { createGenlock } from '#platform/genlock.js'
import { createRecorder } from '#platform/recorder.js'

export function createCameraPlatform ({ visionCamera, captureModule }) {
  const cameraFactory = visionCamera.VisionCamera
  const previewOutput = cameraFactory.createPreviewOutput()
  return {
    camera: createCamera({ cameraFactory, captureModule, previewOutput }),
    recorder: createRecorder(captureModule),
    genlock: createGenlock(captureModule),
    CameraPreview: createCameraPreview({ NativePreviewView: visionCamera.NativePreviewView, previewOutput })
  }
}
