import { readFileSync } from "node:fs";

import { createNodeRenderer } from "../../scripts/lib/createNodeRenderer";
import {
  createSampleTimeline,
  measureEncodedBytes,
  TIMELINE_BUDGETS,
} from "../../scripts/lib/measureTimeline";
import { renderSample } from "../../scripts/lib/renderSample";
import { createScene } from "../../src/faces/createScene";
import { getDesign } from "../../src/models/Design";
import { SURFACE_SIZES } from "../../src/models/Surface";
import { getDifferenceRatio, readPixels } from "../support/pixels";

/** After changing one of these designs, redraw its image with the command in docs/designs.md. */
const DESIGN_IDS = [
  "flip-classic",
  "nixie-veridian",
  "analog-ivory-chapter",
  "digital-still",
  "calendar-letterpress",
  "city-sydney",
  "goal-bin-day",
  "gauge-grand-tourer",
];
const REQUEST = {
  surface: "widget_s",
  size: SURFACE_SIZES.widget_s,
  variant: "colour",
  pixelScale: 2,
  nowMs: Date.parse("2027-07-15T10:09:37Z"),
  timeZone: "UTC",
  hour24: false,
  showSeconds: false,
  state: "typical",
};
let renderer;

beforeAll(async () => {
  renderer = await createNodeRenderer();
});

test.each(DESIGN_IDS)("%s matches its reference image", async (designId) => {
  const { Data, Image } = renderer.skia;
  const expected = readPixels(
    Image.MakeImageFromEncoded(
      Data.fromBytes(readFileSync(`test/fixtures/faces/${designId}.png`)),
    ),
  );
  const actual = readPixels(
    await renderSample(renderer, createScene, { ...REQUEST, designId }),
  );
  expect(getDifferenceRatio(actual, expected)).toBeLessThan(0.001);
});

test.each(DESIGN_IDS)(
  "%s encodes its extra-large timeline within the budget",
  (designId) => {
    const timeline = createSampleTimeline(
      createScene,
      getDesign(designId),
      "widget_xl",
    );
    expect(measureEncodedBytes(renderer, timeline)).toBeLessThanOrEqual(
      TIMELINE_BUDGETS.encodedBytes,
    );
  },
);
