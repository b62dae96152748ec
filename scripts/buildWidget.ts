import { parseArgs } from "node:util";

import { bundleWidgetScripts } from "./lib/bundleWidgetScripts";
import { runScript } from "./lib/runScript";

const { values } = parseArgs({
  options: { "output-directory": { type: "string", default: "dist/widget" } },
});

runScript(async () => {
  await bundleWidgetScripts(values["output-directory"]);
});
