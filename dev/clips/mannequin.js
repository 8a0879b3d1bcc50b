// The dancer: tapered capsules posed by forward kinematics. The pose is periodic in `phase` (0 to 2π), so a clip loops.

import { createCapsule } from './capsule-field.js'
import { addScaledVector, addVectors, normalizeVector, rotateAboutY, rotateAboutZ, subtractVectors } from './vector.js'

const extendBone = (joint, direction, length) => addScaledVector(joint, normalizeVector(direction), length)

// Returns the function that maps a point of a body segment to the scene.
const createSegmentTransform = (origin, yaw, roll) => (point) => addVectors(origin, rotateAboutY(rotateAboutZ(point, roll), yaw))

// `side` is -1 or 1 along x. Each lift is an angle above the horizontal.
function createArm (fromChest, side, [upperLift, lowerLift, handLift]) {
  const getDirection = (lift, forward) => [side * Math.cos(lift), Math.sin(lift), forward]
  const shoulder = [side * 0.175, 0.345, 0]
  const elbow = extendBone(shoulder, getDirection(upperLift, 0.15), 0.28)
  const wrist = extendBone(elbow, getDirection(lowerLift, 0.35), 0.25)
  const palm = extendBone(wrist, getDirection(handLift, 0.2), 0.032)
  const fingertip = extendBone(palm, getDirection(2 * handLift - lowerLift, 0.2), 0.1)
  return [
    createCapsule(fromChest(shoulder), fromChest(elbow), 0.052, 0.031),
    createCapsule(fromChest(elbow), fromChest(wrist), 0.034, 0.018),
    createCapsule(fromChest(palm), fromChest(fingertip), 0.022, 0.011)
  ]
}

function createLeg (hip, knee, ankle, toe) {
  const calf = addScaledVector(knee, subtractVectors(ankle, knee), 0.3)
  return [
    createCapsule(hip, knee, 0.084, 0.046),
    createCapsule(knee, calf, 0.038, 0.046),
    createCapsule(calf, ankle, 0.046, 0.024),
    createCapsule(ankle, toe, 0.033, 0.02)
  ]
}

function createTorso (fromPelvis, fromChest, fromHead) {
  return [
    ...[-1, 1].flatMap((side) => [
      createCapsule(fromPelvis([side * 0.055, 0, -0.01]), fromChest([side * 0.025, 0.05, 0]), 0.09, 0.066),
      createCapsule(fromChest([side * 0.025, 0.08, 0]), fromChest([side * 0.075, 0.29, 0]), 0.064, 0.078),
      createCapsule(fromChest([side * 0.02, 0.38, -0.015]), fromChest([side * 0.15, 0.35, 0]), 0.036, 0.036)
    ]),
    createCapsule(fromChest([0, 0.05, 0]), fromChest([0, 0.27, 0.005]), 0.066, 0.102),
    createCapsule(fromChest([0, 0.38, -0.01]), fromHead([0, 0.05, -0.005]), 0.036, 0.033),
    createCapsule(fromHead([0, 0.125, 0]), fromHead([0, 0.06, 0.028]), 0.085, 0.054)
  ]
}

export function createMannequin (phase) {
  const getWave = (lag) => Math.cos(phase - lag)
  const yaw = 0.15 + 0.3 * getWave(0.9)
  const pelvis = [-0.02 + 0.03 * getWave(0), 0.965 + 0.012 * Math.cos(2 * phase), 0]
  const fromPelvis = createSegmentTransform(pelvis, yaw, 0.1 + 0.04 * getWave(0))
  const fromChest = createSegmentTransform(fromPelvis([0, 0.11, 0]), yaw + 0.22 * getWave(1.3), -0.05 + 0.1 * getWave(0.4))
  const fromHead = createSegmentTransform(fromChest([0, 0.465, 0]), yaw + 0.45, -0.08 + 0.14 * getWave(0.9))

  const standingHip = fromPelvis([-0.075, -0.04, 0])
  const standingAnkle = [-0.04, 0.09, 0]
  const standingKnee = addVectors(addScaledVector(standingHip, subtractVectors(standingAnkle, standingHip), 0.5), [-0.015, 0, 0.04 - 0.02 * Math.cos(2 * phase)])

  const raisedHip = [0.075, -0.04, 0]
  const raisedKnee = extendBone(raisedHip, [0.8, -0.72 + 0.25 * getWave(0.2), 0.4], 0.42)
  const raisedAnkle = extendBone(raisedKnee, [-0.75 + 0.3 * getWave(1), -0.65, -0.45], 0.39)
  const raisedToe = extendBone(raisedAnkle, [-0.4, -1, -0.1], 0.14)

  return [
    ...createTorso(fromPelvis, fromChest, fromHead),
    ...createArm(fromChest, -1, [0.8 + 0.25 * getWave(2.6), 1.65 + 0.4 * getWave(3.2), 1.85 + 0.45 * getWave(3.5)]),
    ...createArm(fromChest, 1, [-0.2 + 0.25 * getWave(0.2), 0.2 + 0.42 * getWave(0.9), 0.1 + 0.55 * getWave(1.5)]),
    ...createLeg(standingHip, standingKnee, standingAnkle, [-0.11, 0.02, 0.12]),
    ...createLeg(...[raisedHip, raisedKnee, raisedAnkle, raisedToe].map(fromPelvis))
  ]
}
