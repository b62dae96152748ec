/** Checks designs against the scene contract and the timeline budgets, while they are being drawn. */
import { parseArgs } from "node:util";

import type { Design } from "../src/models/Design";
import type { Renderer } from "../src/rendering/createRenderer";
import { createNodeRenderer } from "./lib/createNodeRenderer";
import { importFace, selectDesigns } from "./lib/faceFiles";
import {
  findClockProblems,
  findSceneProblems,
  listEdgeSamples,
  listShapes,
} from "./lib/findSceneProblems";
import {
  createSampleTimeline,
  findBudgetProblems,
  listWidgetSurfaces,
  measureEncodedBytes,
  measureTimeline,
} from "./lib/measureTimeline";
import { runScript } from "./lib/runScript";

async function findProblems(
  design: Design,
  renderer: Renderer | undefined,
): Promise<string[]> {
  const face = await importFace(design);
  const sceneProblems = listShapes(design).flatMap((shape) =>
    [
      ...findSceneProblems(face, design, shape, listEdgeSamples()),
      ...findClockProblems(face, design, shape),
    ].map(
      (problem) =>
        `${shape.size.width}x${shape.size.height} ${shape.variant}: ${problem}`,
    ),
  );
  const budgetProblems = listWidgetSurfaces(design).flatMap((surface) => {
    const timeline = createSampleTimeline(face, design, surface);
    const encodedBytes = renderer ? measureEncodedBytes(renderer, timeline) : 0;
    return findBudgetProblems({
      ...measureTimeline(timeline),
      encodedBytes,
    }).map((problem) => `${surface}: ${problem}`);
  });
  return [...sceneProblems, ...budgetProblems];
}

async function checkFaces(): Promise<void> {
  const { values } = parseArgs({
    options: {
      design: { type: "string" },
      collection: { type: "string" },
      encode: { type: "boolean" },
    },
  });
  const renderer = values.encode ? await createNodeRenderer() : undefined;
  const designs = selectDesigns(values);
  let failureCount = 0;
  for (const design of designs) {
    const problems = await findProblems(design, renderer);
    problems.forEach((problem) => console.log(`${design.id} ${problem}`));
    failureCount += problems.length > 0 ? 1 : 0;
  }
  console.log(
    `${designs.length - failureCount} passed, ${failureCount} failed`,
  );
  process.exitCode = failureCount > 0 ? 1 : 0;
}

runScript(checkFaces);
