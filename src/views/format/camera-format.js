export const formatResolution = ({ width, height }) => `${width}×${height}`
