import { createNodeRenderer } from "../../../scripts/lib/createNodeRenderer";
import {
  createSampleTimeline,
  findBudgetProblems,
  measureEncodedBytes,
  measureTimeline,
} from "../../../scripts/lib/measureTimeline";
import { createScene } from "../../../src/faces/createScene";
import { getDesign } from "../../../src/models/Design";
import { SURFACE_SIZES } from "../../../src/models/Surface";
import { createInput } from "../../support/faceInputs";
import {
  getDifferenceRatio,
  paintPixels,
  readPixels,
  renderInput,
} from "../../support/pixels";

const SIZE = SURFACE_SIZES.widget_m;
let renderer;

beforeAll(async () => {
  renderer = await createNodeRenderer();
});

function findLayer(designId, timestamp, name) {
  return createScene(
    createInput(designId, timestamp),
    SIZE,
    "colour",
  ).layers.find(({ key }) => key.startsWith(name));
}

test.each([
  ["city-london", "2027-01-15T20:00:00Z", "right"],
  ["city-sydney", "2027-01-15T10:00:00Z", "left"],
])(
  "the waxing moon of %s at %s is lit on the %s",
  (designId, timestamp, expectedSide) => {
    const layer = findLayer(designId, timestamp, "moon");
    const center = Math.round(layer.frame.width / 2);
    const { getPixel } = paintPixels(renderer, layer.draw());
    expect(
      getPixel(center + 5, center)[0] > getPixel(center - 5, center)[0]
        ? "right"
        : "left",
    ).toBe(expectedSide);
  },
);

test("the sun crosses from left to right in the north", () => {
  const getSunX = (time) =>
    findLayer("city-london", `2027-03-20T${time}:00Z`, "sun").frame.x;
  expect(getSunX("08:00")).toBeLessThan(getSunX("16:00"));
});

test("Tromsø has an aurora in the polar night", () => {
  expect(
    findLayer("city-tromso", "2027-12-21T21:00:00Z", "aurora"),
  ).toBeDefined();
});

test("Sydney's winter looks different from its spring", async () => {
  const renderAt = async (timestamp) =>
    readPixels(
      await renderInput(
        renderer,
        createInput("city-sydney", timestamp),
        SIZE,
        "wallpaper",
      ),
    );
  expect(
    getDifferenceRatio(
      await renderAt("2027-07-15T02:00:00Z"),
      await renderAt("2027-10-15T02:00:00Z"),
    ),
  ).toBeGreaterThan(0.1);
});

test.each([
  ["dawn", "2027-03-19T22:30:00Z"],
  ["dusk", "2027-03-20T10:15:00Z"],
])(
  "a timeline across Singapore's %s stays within the budgets",
  (_, timestamp) => {
    const timeline = createSampleTimeline(
      createScene,
      getDesign("city-singapore"),
      "widget_xl",
      Date.parse(timestamp),
    );
    expect(
      findBudgetProblems({
        ...measureTimeline(timeline),
        encodedBytes: measureEncodedBytes(renderer, timeline),
      }),
    ).toEqual([]);
  },
);
