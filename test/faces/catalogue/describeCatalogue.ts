import fc from "fast-check";

import {
  findClockProblems,
  findSceneProblems,
  listEdgeSamples,
  listShapes,
} from "../../../scripts/lib/findSceneProblems";
import {
  createSampleTimeline,
  findBudgetProblems,
  measureTimeline,
} from "../../../scripts/lib/measureTimeline";
import { SAMPLE_STATES } from "../../../scripts/lib/sampleSnapshot";
import { createScene } from "../../../src/faces/createScene";
import { DESIGNS } from "../../../src/models/Design";

const sampleArbitrary = fc.record({
  nowMs: fc.noBias(
    fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2037, 0) }),
  ),
  timeZone: fc.constantFrom("UTC", "Asia/Kathmandu", "America/New_York"),
  hour24: fc.boolean(),
  showSeconds: fc.boolean(),
  state: fc.constantFrom(...SAMPLE_STATES),
});

/** Each shape takes a different edge sample and a seeded one. `npm run check:faces` tries every combination. */
export function describeCatalogue(collections) {
  describe.each(
    DESIGNS.filter(({ collection }) => collections.includes(collection)),
  )("$id", (design) => {
    const shapes = listShapes(design);

    test("builds valid scenes, in which equal keys mean equal nodes", () => {
      const edgeSamples = listEdgeSamples();
      const randomSamples = fc.sample(sampleArbitrary, {
        seed: DESIGNS.indexOf(design),
        numRuns: shapes.length,
      });
      const problems = shapes.flatMap((shape, index) =>
        findSceneProblems(createScene, design, shape, [
          edgeSamples[index],
          randomSamples[index],
          {
            ...randomSamples[index],
            nowMs: randomSamples[index].nowMs + 61 * 60_000,
          },
        ]),
      );
      expect(problems).toEqual([]);
    });

    if (!["calendar", "goal"].includes(design.collection)) {
      test("follows the minute and the seconds option", () => {
        expect(
          shapes.flatMap((shape) =>
            findClockProblems(createScene, design, shape),
          ),
        ).toEqual([]);
      });
    }

    test.each(
      design.surfaces.filter((surface) =>
        ["widget_m", "widget_xl", "lock"].includes(surface),
      ),
    )("keeps its %s timeline within the budgets", (surface) => {
      expect(
        findBudgetProblems(
          measureTimeline(createSampleTimeline(createScene, design, surface)),
        ),
      ).toEqual([]);
    });
  });
}
