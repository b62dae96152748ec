import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { build, preview } from "vite";

/** Builds and serves the preview once for all flows, unless PREVIEW_URL names a running one. */
export default async function startPreview() {
  if (process.env.PREVIEW_URL) {
    return;
  }
  const outputDirectory = await mkdtemp(join(tmpdir(), "mantel-preview-"));
  const config = {
    configFile: "dev/vite.config.mts",
    logLevel: "error",
    build: { outDir: outputDirectory },
    preview: { host: "127.0.0.1", port: 0 },
  };
  // Vite reads NODE_ENV, which Jest sets to "test" and its workers inherit.
  const jestEnvironment = process.env.NODE_ENV;
  process.env.NODE_ENV = "production";
  await build(config);
  const server = await preview(config);
  process.env.NODE_ENV = jestEnvironment;
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  globalThis.previewBuild = { server, outputDirectory };
}
