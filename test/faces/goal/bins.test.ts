import { FACE_TEXT } from "../../../src/faces/faceText";
import { createRange } from "../../../src/faces/primitives/geometry";
import { getDesign } from "../../../src/models/Design";
import { createInput } from "../../support/faceInputs";
import {
  composeScene,
  getSceneText,
  listSurfaceShapes,
} from "../../support/sceneText";

const MONDAY = "2027-01-11T07:05:00Z";
const TUESDAY = "2027-01-12T07:00:00Z";
const COLOURS = ["#000000", "#FFFFFF", "#2F6FB5", "#F2C230"];

function createBins(binCount) {
  return createRange(binCount).map((index) => ({
    id: `bin-${index}`,
    label: `Bin ${"ABCDEFGHIJKL"[index]}`,
    colour: COLOURS[index % COLOURS.length],
    weekday: 2,
    everyWeeks: 2,
    firstDate: "2027-01-12",
  }));
}

function createScene(designId, { surface, size }, timestamp, bins) {
  const binSchedules = bins ? [{ id: "home", name: "Home", bins }] : [];
  return composeScene(
    createInput(designId, timestamp, {
      surface,
      binSchedules,
      assignment: { binScheduleId: "home" },
    }),
    size,
  );
}

describe.each(["goal-bin-day", "goal-kerbside"])("%s", (designId) => {
  const shapes = listSurfaceShapes(getDesign(designId));
  const getText = (shape, timestamp, bins) =>
    getSceneText(createScene(designId, shape, timestamp, bins));

  test.each(createRange(12).map((index) => index + 1))(
    "labels each of %i bins on every surface",
    (binCount) => {
      const bins = createBins(binCount);
      for (const shape of shapes) {
        const text = getText(shape, MONDAY, bins);
        bins.forEach(({ label }) => expect(text).toContain(label));
      }
    },
  );

  test.each(["#7A4FA0", "#1E1E1F", "#F4F4F1"])(
    "paints a bin in its colour %s",
    (colour) => {
      const scene = createScene(designId, { surface: "widget_m" }, MONDAY, [
        { ...createBins(1)[0], colour },
      ]);
      expect(JSON.stringify(scene.layers[0].draw())).toContain(colour);
    },
  );

  test.each([
    [MONDAY, "Tomorrow"],
    [TUESDAY, FACE_TEXT.today],
    ["2027-01-13T07:00:00Z", "Tue 26 Jan"],
  ])(
    "at %s names the day as %s on every surface",
    (timestamp, expectedText) => {
      for (const shape of shapes) {
        expect(getText(shape, timestamp, createBins(2))).toContain(
          expectedText,
        );
      }
    },
  );

  test("asks for a schedule on every surface when none is chosen", () => {
    for (const shape of shapes) {
      expect(getText(shape, MONDAY)).toContain(FACE_TEXT.noBinSchedule);
    }
  });

  test("gives the count of a list that the lock screen may truncate", () => {
    expect(getText({ surface: "lock" }, MONDAY, createBins(12))).toContain(
      "12 bins",
    );
  });

  test("shows the time on the desk clock only", () => {
    for (const shape of shapes) {
      expect(getText(shape, MONDAY, createBins(2)).includes("07:05")).toBe(
        shape.surface === "desk",
      );
    }
  });
});

test("Kerbside names the following collection and its bins", () => {
  const [firstBin, secondBin] = createBins(2);
  const scene = createScene("goal-kerbside", { surface: "widget_s" }, MONDAY, [
    firstBin,
    { ...secondBin, firstDate: "2027-01-19" },
  ]);
  expect(getSceneText(scene)).toContain("Then Tue 19 Jan: Bin B");
});
