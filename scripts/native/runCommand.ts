import { spawnSync } from "node:child_process";

/** Returns the command's output as one problem if it fails, and no problem otherwise. */
export function runCommand(
  command: string,
  commandArguments: string[],
): string[] {
  const { error, status, stdout, stderr } = spawnSync(
    command,
    commandArguments,
    { encoding: "utf8" },
  );
  if (error) {
    return [`Cannot run ${command}, which must be on PATH: ${error.message}`];
  }
  return status === 0
    ? []
    : [`${command} exited with status ${status}:\n${stdout}${stderr}`];
}
