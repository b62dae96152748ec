import { parseArgs } from "node:util";

import { bundleWidgetScript } from "./lib/bundleWidgetScript";
import { runScript } from "./lib/runScript";

const { values } = parseArgs({
  options: { "output-file": { type: "string", default: "dist/widget.js" } },
});

runScript(() => bundleWidgetScript(values["output-file"]));
