// What `npm run simulate` and `npm run screenshots` share: help, error messages and exit codes.

const USAGE_EXIT_CODE = 2

// `parseOptions(args, workingDirectory)` throws on an invalid argument. Its result goes to `runWithOptions`.
export async function runCommand ({ usage, parseOptions, runWithOptions }) {
  const args = process.argv.slice(2)
  if (args.includes('--help') || args.includes('-h')) return console.log(usage)

  let options
  try {
    // npm runs a script in the project root, and passes the directory in which it was started as INIT_CWD.
    options = parseOptions(args, process.env.INIT_CWD ?? process.cwd())
  } catch (error) {
    console.error(`${error.message}\n\n${usage}`)
    process.exitCode = USAGE_EXIT_CODE
    return
  }

  try {
    await runWithOptions(options)
  } catch (error) {
    console.error(`Failed: ${error.message}`)
    process.exitCode = 1
  }
}
