// The Bonjour service types, as react-native-zeroconf takes them. Each is listed in NSBonjourServices in Info.plist.

export const RIG_SERVICE_TYPE = { type: 'phaseline', protocol: 'tcp' }

// The permission probe advertises a service of its own. Its separate type keeps it out of every search for rigs.
export const PROBE_SERVICE_TYPE = { type: 'phaseline-probe', protocol: 'tcp' }
