import { servePreview } from "../../../dev/automation/servePreview";

/** Serves one build of the preview to all flows. */
export default async function startPreview() {
  // Vite reads NODE_ENV, which Jest sets to "test" and its workers inherit.
  const jestEnvironment = process.env.NODE_ENV;
  process.env.NODE_ENV = "production";
  globalThis.stopPreview = await servePreview();
  process.env.NODE_ENV = jestEnvironment;
}
