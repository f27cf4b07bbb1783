import path from 'node:path';

/** npm runs a script in the package root, and records the caller's directory in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Returns the absolute path of the only argument of `npm run <scriptName> -- DIRECTORY`. */
export function readDirectoryArgument(scriptName: string): string {
  const directory = process.argv[2];
  if (!directory) throw new Error(`Usage: npm run ${scriptName} -- DIRECTORY`);
  return resolveArgumentPath(directory);
}

/** Runs `main`. An error, thrown or rejected, gives its message on stderr and exit status 1. */
export function runTool(main: () => Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}
