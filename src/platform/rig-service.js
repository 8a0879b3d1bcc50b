// A rig as a Bonjour service. A service name holds 63 bytes and a rig name can need 128, so the service is named by
// the rig's id and the rig name goes in the TXT record, whose entries hold 255 bytes.

import * as v from 'valibot'

import { idSchema, nameSchema } from '#core/common/common-schemas.js'
import { RIG_SERVICE_TYPE } from '#platform/bonjour-types.js'

const MAX_PORT = 65535

const resolvedServiceSchema = v.object({
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PORT)),
  ipv4: v.array(v.string()),
  ipv6: v.array(v.string()),
  txt: v.object({
    id: idSchema,
    name: nameSchema,
    version: v.pipe(v.string(), v.regex(/^\d{1,9}$/), v.transform(Number))
  })
})

const isLinkLocal = (address) => /^(169\.254\.|fe80:)/i.test(address)
const isRoutable = (address) => !isLinkLocal(address)

// A link-local IPv4 address may belong to a USB cable rather than Wi-Fi. A link-local IPv6 address needs a scope id,
// which the library does not report.
function selectHost ({ ipv4, ipv6 }) {
  return ipv4.find(isRoutable) ?? ipv6.find(isRoutable) ?? ipv4[0] ?? null
}

function parseService (service) {
  const { success, output } = v.safeParse(resolvedServiceSchema, service)
  const host = success ? selectHost(output) : null
  if (host === null) return null
  return { rigId: output.txt.id, rigName: output.txt.name, host, port: output.port, protocolVersion: output.txt.version }
}

export function toRigService ({ rigId, rigName, port, protocolVersion }) {
  return { ...RIG_SERVICE_TYPE, name: rigId, port, txt: { id: rigId, name: rigName, version: String(protocolVersion) } }
}

// Skips unresolved and invalid services. Bonjour renames a service that is published twice, so rigs are keyed by id.
export function parseRigServices (services) {
  const rigs = services.map(parseService).filter((rig) => rig !== null)
  return [...new Map(rigs.map((rig) => [rig.rigId, rig])).values()]
}
