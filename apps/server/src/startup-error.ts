/** A problem that the operator can fix. `message` is one line that says how. */
export class StartupError extends Error {}

/** Runs the body of an entry point. A `StartupError` ends the process with its message and no stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
