const ES_MODULE_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid'
]

const common = {
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  // Global lookups are slow inside Jest's sandbox, and the simulator calls Math for each frame.
  sandboxInjectedGlobals: ['Math']
}

const nodeProject = {
  ...common,
  testEnvironment: 'node',
  transform: {
    '\\.js$': ['babel-jest', {
      configFile: false,
      plugins: [
        'babel-plugin-transform-import-meta',
        '@babel/plugin-transform-export-namespace-from',
        '@babel/plugin-transform-modules-commonjs'
      ]
    }]
  }
}

module.exports = {
  testTimeout: 120000,
  projects: [
    { ...nodeProject, displayName: 'core', testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.js'] },
    { ...nodeProject, displayName: 'e2e', testMatch: ['<rootDir>/test/e2e/**/*.test.js'] },
    {
      ...common,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.jsx'],
      transform: { '\\.(js|jsx|ts|tsx)$': ['babel-jest', { plugins: ['babel-plugin-transform-import-meta'] }] }
    }
  ]
}
