// Three-component vectors as arrays. Lengths are in metres, angles in radians, and y points up.

export const addVectors = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]]
export const subtractVectors = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]]
export const scaleVector = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor]
export const addScaledVector = (a, b, factor) => [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor]
export const getDotProduct = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2]
export const getCrossProduct = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]]
export const normalizeVector = (a) => scaleVector(a, 1 / Math.sqrt(getDotProduct(a, a)))

export const rotateAboutY = ([x, y, z], angle) => [x * Math.cos(angle) + z * Math.sin(angle), y, z * Math.cos(angle) - x * Math.sin(angle)]
export const rotateAboutZ = ([x, y, z], angle) => [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle), z]
