import { render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { createCameraPlatform } from '#platform/camera-platform.js'
import { createFakeCameraLibraries } from '#test/support/fake-camera-libraries.js'

test('the preview shows the whole frame of the configured session', async () => {
  const { state, cameraFactory, captureModule } = createFakeCameraLibraries()
  const NativePreviewView = (props) => <View testID='preview' {...props} />
  const { camera, CameraPreview } = createCameraPlatform({ visionCamera: { VisionCamera: cameraFactory, NativePreviewView }, captureModule })
  await camera.configure({ width: 1920, height: 1440, fps: 30, depthOn: false, logProfile: false })

  render(<CameraPreview />)

  const { previewOutput, resizeMode } = screen.getByTestId('preview').props
  expect(previewOutput).toBe(state.connection.outputs[0].output)
  expect(resizeMode).toBe('contain')
})
