// The phone's entry point, and the only file that imports the platform's native libraries.

import * as reactNativeFs from '@dr.pogodin/react-native-fs'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import netInfo from '@react-native-community/netinfo'
import * as documentPicker from '@react-native-documents/picker'
import { createElement } from 'react'
import { AppRegistry, AppState } from 'react-native'
import deviceInfo from 'react-native-device-info'
import { NitroModules } from 'react-native-nitro-modules'
import * as reactNativePermissions from 'react-native-permissions'
import { initialWindowMetrics } from 'react-native-safe-area-context'
import share from 'react-native-share'
import tcpSocket from 'react-native-tcp-socket'
import Video from 'react-native-video'
import * as visionCamera from 'react-native-vision-camera'
import Zeroconf from 'react-native-zeroconf'

import { launchApp } from '#core/app/app-actions.js'
import { createStore } from '#core/store.js'
import { createIosPlatform } from '#platform/ios-platform.js'
import { App } from '#views/app.jsx'

import appConfig from './app.json'

const platform = createIosPlatform({
  appState: AppState,
  captureModule: NitroModules.createHybridObject('CaptureModule'),
  createAsyncStorage,
  deviceInfo,
  documentPicker,
  netInfo,
  reactNativeFs,
  reactNativePermissions,
  share,
  tcpSocket,
  Video,
  visionCamera,
  Zeroconf
})
const store = createStore(platform)
store.dispatch(launchApp())

const Root = () => createElement(App, { store, platform, initialMetrics: initialWindowMetrics })

AppRegistry.registerComponent(appConfig.name, () => Root)
