/** An incorrect setting or command. Its message tells the operator what to change, and needs no stack trace. */
export class OperatorError extends Error {}

/** Runs a program's `main`, and exits with status 1 if it rejects. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  });
}
