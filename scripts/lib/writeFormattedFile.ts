import { writeFileSync } from "node:fs";

import { format } from "prettier";

export async function writeFormattedFile(
  filePath: string,
  source: string,
): Promise<void> {
  writeFileSync(filePath, await format(source, { filepath: filePath }));
}
