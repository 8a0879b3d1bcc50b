module.exports = {
  project: {
    // `npm run ios` installs the pods itself, because the CLI's check does not notice changes in modules/capture.
    ios: { automaticPodsInstallation: false }
  }
}
