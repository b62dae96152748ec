/**
 * Bundles the timeline code for JavaScriptCore. Every script defines the global `MantelWidget`,
 * and holds the free defaults and a few other faces: loading all 188 would take most of the
 * extension's memory budget before any is drawn. index.json gives each design's script.
 */
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import type { OnLoadResult, Plugin } from "esbuild";
import { build } from "esbuild";

import { createRange } from "../../src/faces/primitives/geometry";
import { CITIES } from "../../src/models/City";
import type { Design } from "../../src/models/Design";
import { getFreeDefaultDesign } from "../../src/models/Design";
import { createRegistrySource, selectDesigns } from "./faceFiles";

/** Maps a design's id to the file name of its script. */
export type ScriptIndex = Record<string, string>;

const DESIGNS_PER_SCRIPT = 3;

function createJsonModule(records: unknown[]): OnLoadResult {
  return { contents: JSON.stringify(records), loader: "json" };
}

/** Narrows the face registry and the catalogue's data to `designs` and the free defaults. */
function createCataloguePlugin(designs: Design[]): Plugin {
  const includedDesigns = [
    ...new Set([
      getFreeDefaultDesign("widget_s"),
      getFreeDefaultDesign("lock"),
      ...designs,
    ]),
  ];
  const includedCities = CITIES.filter(({ id }) =>
    includedDesigns.some(({ cityId }) => cityId === id),
  );
  return {
    name: "partial-catalogue",
    setup: (bundler) => {
      bundler.onLoad({ filter: /faceRegistry\.ts$/ }, () => ({
        contents: createRegistrySource(includedDesigns),
        loader: "ts",
      }));
      bundler.onLoad({ filter: /designs\.json$/ }, () =>
        createJsonModule(includedDesigns),
      );
      bundler.onLoad({ filter: /cities\.json$/ }, () =>
        createJsonModule(includedCities),
      );
    },
  };
}

export async function bundleWidgetScripts(
  outputDirectory: string,
): Promise<ScriptIndex> {
  const catalogue = selectDesigns({});
  const index: ScriptIndex = {};
  for (const scriptNumber of createRange(
    Math.ceil(catalogue.length / DESIGNS_PER_SCRIPT),
  )) {
    const designs = catalogue.slice(
      scriptNumber * DESIGNS_PER_SCRIPT,
      (scriptNumber + 1) * DESIGNS_PER_SCRIPT,
    );
    const fileName = `widget-${scriptNumber}.js`;
    await build({
      entryPoints: ["src/faces/createTimelineJson.ts"],
      outfile: join(outputDirectory, fileName),
      bundle: true,
      minify: true,
      format: "iife",
      globalName: "MantelWidget",
      target: "safari17",
      plugins: [createCataloguePlugin(designs)],
    });
    for (const { id } of designs) {
      index[id] = fileName;
    }
  }
  writeFileSync(join(outputDirectory, "index.json"), JSON.stringify(index));
  return index;
}
