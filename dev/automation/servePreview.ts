import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { InlineConfig } from "vite";

/**
 * Builds and serves the preview and sets PREVIEW_URL, unless that names a running one.
 * Returns a function that undoes this.
 */
export async function servePreview(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) {
    return () => Promise.resolve();
  }
  const outputDirectory = await mkdtemp(join(tmpdir(), "mantel-preview-"));
  const config: InlineConfig = {
    configFile: "dev/vite.config.mts",
    logLevel: "error",
    build: { outDir: outputDirectory },
    preview: { host: "127.0.0.1", port: 0 },
  };
  // Loaded as an ES module: converting Vite to CommonJS corrupts the helper functions that it emits.
  const { build, preview } = await import("vite");
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return async () => {
    delete process.env.PREVIEW_URL;
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
