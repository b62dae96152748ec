/** Runs a script's entry point, and exits with status 1 if it fails. */
export function runScript(entryPoint: () => Promise<void>): void {
  entryPoint().catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  });
}
