import { rm } from "node:fs/promises";

export default async function stopPreview() {
  if (globalThis.previewBuild) {
    const { server, outputDirectory } = globalThis.previewBuild;
    await server.close();
    await rm(outputDirectory, { recursive: true });
  }
}
