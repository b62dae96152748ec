import { DESIGNS } from "../../../src/models/Design";
import { SURFACE_SIZES } from "../../../src/models/Surface";
import { createInput } from "../../support/faceInputs";
import {
  composeScene,
  getSceneText,
  listTextNodes,
} from "../../support/sceneText";

const NOW = "2027-10-15T17:48:00Z";
const WIDGET_SHAPES = [
  ...["widget_s", "widget_m", "widget_l", "widget_xl"].map((surface) => [
    surface,
    surface,
    SURFACE_SIZES[surface],
  ]),
  ["an upright widget", "widget_m", { width: 170, height: 360 }],
];

function getDistanceToFrame({ x, y }, frame) {
  return Math.hypot(
    Math.max(frame.x - x, 0, x - frame.x - frame.width),
    Math.max(frame.y - y, 0, y - frame.y - frame.height),
  );
}

describe.each(
  DESIGNS.filter(
    ({ collection, surfaces }) =>
      collection === "analog" && surfaces.includes("widget_m"),
  ),
)("$id", ({ id }) => {
  test.each(WIDGET_SHAPES)(
    "keeps the seconds outside the sweep of the hands on %s",
    (_name, surface, size) => {
      const { layers, seconds } = composeScene(
        { ...createInput(id, NOW, { surface }), showSeconds: true },
        size,
      );
      const hands = layers.filter(({ key }) =>
        /^(hour|minute|shadow|spot)@/.test(key),
      );
      expect(hands.length).toBeGreaterThan(0);
      for (const { frame, rotation } of hands) {
        expect(
          getDistanceToFrame(rotation.pivot, seconds.frame),
        ).toBeGreaterThan(rotation.pivot.y - frame.y);
      }
    },
  );

  test("never puts the day before the month in one line for en-US", () => {
    const input = {
      ...createInput(id, NOW, { surface: "widget_m" }),
      locale: "en-US",
    };
    for (const { text } of listTextNodes(composeScene(input))) {
      expect(text).not.toMatch(/15 oct/i);
    }
  });
});

test.each([
  ["en-GB", "15 OCT"],
  ["en-US", "OCT 15"],
])("Platform's sign for %s reads %s", (locale, expectedText) => {
  const input = {
    ...createInput("analog-platform", NOW, { surface: "widget_m" }),
    locale,
  };
  expect(getSceneText(composeScene(input))).toContain(expectedText);
});
