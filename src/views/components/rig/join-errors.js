import { MAX_DEVICE_COUNT } from '#core/rig/protocol.js'

// The labels for each value of `rig.joinError`.
export const JOIN_ERRORS = {
  wrongCode: { title: 'Wrong code', message: 'Check the digits on the leader and try again.' },
  rateLimited: { title: 'Too many wrong codes', message: 'Wait a minute, then try again.' },
  full: { title: 'The rig is full', message: `It has ${MAX_DEVICE_COUNT} phones. Ask the operator to remove one.` },
  declined: { title: 'Request declined', message: 'The leader did not admit this phone. Talk to the operator, then try again.' },
  versionMismatch: { title: 'Other app version', message: 'Update Phaseline on both phones to join this rig.' },
  duplicateDevice: { title: 'Already in the rig', message: 'The leader still lists this phone. Ask the operator to remove it, then join again.' },
  closed: { title: 'The rig was closed', message: 'Go back and choose another rig.' },
  unreachable: { title: 'Can’t reach the leader', message: 'Check that both phones are on the same Wi-Fi and that Phaseline is open on the leader.' }
}
