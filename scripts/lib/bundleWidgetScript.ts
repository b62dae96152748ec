import { build } from "esbuild";

/** Bundles the timeline code into one script that defines the global `MantelWidget`. */
export async function bundleWidgetScript(outputFile: string): Promise<void> {
  await build({
    entryPoints: ["src/faces/createTimelineJson.ts"],
    outfile: outputFile,
    bundle: true,
    minify: true,
    format: "iife",
    globalName: "MantelWidget",
    target: "safari17",
  });
}
