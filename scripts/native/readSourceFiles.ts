import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export interface SourceFile {
  path: string;
  text: string;
}

/** Returns the files under `directory` whose names end in `suffix`. */
export function readSourceFiles(
  directory: string,
  suffix: string,
): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => path.join(directory, name))
    .map((file) => ({ path: file, text: readFileSync(file, "utf8") }));
}
