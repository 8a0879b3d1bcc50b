// Reads the Xcode project and its property lists for the tests beside this file.

import fs from 'node:fs'
import path from 'node:path'

import plist from 'plist'
import xcode from 'xcode'

export const readText = (file) => fs.readFileSync(file, 'utf8')
export const readJson = (file) => JSON.parse(readText(file))
export const readPropertyList = (file) => plist.parse(readText(file))

const { objects } = xcode.project('ios/Phaseline.xcodeproj/project.pbxproj').parseSync().hash.project

const unquote = (value) => String(value).replace(/^"|"$/g, '')

// The parser stores the comment of each object beside it, as a string.
export function listObjects (type) {
  return Object.entries(objects[type]).filter(([, object]) => typeof object === 'object').map(([id, object]) => ({ id, ...object }))
}

export function listObjectIds () {
  return Object.keys(objects).flatMap(listObjects).map(({ id }) => id)
}

function resolveFileReference (referenceId) {
  const group = listObjects('PBXGroup').find(({ children }) => children.some(({ value }) => value === referenceId))
  return path.posix.join('ios', unquote(group.path ?? ''), unquote(objects.PBXFileReference[referenceId].path))
}

// Returns paths relative to the project directory.
export function listBuildPhaseFiles (phaseType) {
  const [phase] = listObjects(phaseType)
  return phase.files.map(({ value }) => resolveFileReference(objects.PBXBuildFile[value].fileRef))
}

// Returns the distinct values of a build setting over all configurations that set it.
export function listSettingValues (name) {
  const values = listObjects('XCBuildConfiguration').map(({ buildSettings }) => buildSettings[name]).filter((value) => value !== undefined)
  return [...new Set(values.map(unquote))]
}
