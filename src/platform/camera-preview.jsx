// platform.CameraPreview: the whole recorded frame, letterboxed and never cropped.

export function createCameraPreview ({ NativePreviewView, previewOutput }) {
  return function CameraPreview ({ style }) {
    return <NativePreviewView previewOutput={previewOutput} resizeMode='contain' style={style} />
  }
}
