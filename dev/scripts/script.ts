/** A problem that the developer can fix. Its message says how. */
export class SetupError extends Error {}

/** Runs a script's `main`, and prints a SetupError without a stack trace. */
export async function runScript(main: () => Promise<void> | void): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
