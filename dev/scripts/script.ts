/** A failure whose message tells the developer what to do, so it needs no stack trace. */
export class ScriptError extends Error {}

/** Runs a script's entry function and turns a failure into exit code 1. */
export function runScript(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof ScriptError ? error.message : error);
      process.exitCode = 1;
    });
}
