import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

// The globals beyond ECMAScript that Hermes and React Native provide and src/ may use.
const PHONE_GLOBALS = ['clearInterval', 'clearTimeout', 'console', 'queueMicrotask', 'require', 'setInterval', 'setTimeout']
const MISSING_PHONE_GLOBALS = [...Object.keys({ ...globals.node, ...globals.browser }), 'Atomics', 'FinalizationRegistry', 'SharedArrayBuffer']
  .filter((name, index, names) => names.indexOf(name) === index && !PHONE_GLOBALS.includes(name))
const TIMER_GLOBALS = ['clearInterval', 'clearTimeout', 'setInterval', 'setTimeout']

const TOOLING_IMPORTS = { regex: '^(node:|#(dev|test|cli|bench)/|(\\.\\./)+(dev|test|cli|bench)/)', message: 'The app imports no tooling.' }
const VIEW_IMPORTS = { regex: '^#(views|styles)/', message: 'Only views import views and styles.' }
const PLATFORM_IMPORTS = { regex: '^#platform/', message: 'The platform is passed in, not imported.' }
const REACT_IMPORTS = { regex: '^(react($|-)|@react-)', message: 'src/core loads in plain Node.' }

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] })

export default [
  ...neostandard({ ignores: [...resolveIgnoresFromGitignore(), '**/*.nitro.ts'] }),
  {
    files: ['**/*.jsx', 'src/views/**/*.js'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['src/**/*.{js,jsx}', 'index.js'],
    rules: { 'no-restricted-globals': ['error', ...MISSING_PHONE_GLOBALS], ...restrictImports(TOOLING_IMPORTS) }
  },
  {
    files: ['src/core/**/*.js'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_PHONE_GLOBALS, ...TIMER_GLOBALS.map((name) => ({ name, message: 'Use platform.clock.' }))],
      ...restrictImports(TOOLING_IMPORTS, VIEW_IMPORTS, PLATFORM_IMPORTS, REACT_IMPORTS)
    }
  },
  { files: ['src/platform/**/*.{js,jsx}'], rules: restrictImports(TOOLING_IMPORTS, VIEW_IMPORTS) },
  { files: ['src/{views,styles}/**/*.{js,jsx}'], rules: restrictImports(TOOLING_IMPORTS, PLATFORM_IMPORTS) },
  { files: ['test/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  { files: ['dev/{browser,screenshots}/**/*.{js,jsx}', 'test/e2e/**/*.js'], languageOptions: { globals: globals.browser } }
]
