/** Writes src/faces/faceRegistry.ts from the catalogue and the face files. */
import { createRegistrySource, selectDesigns } from "./lib/faceFiles";
import { runScript } from "./lib/runScript";
import { writeFormattedFile } from "./lib/writeFormattedFile";

runScript(() =>
  writeFormattedFile(
    "src/faces/faceRegistry.ts",
    createRegistrySource(selectDesigns({})),
  ),
);
