import { FACE_TEXT } from "../../../src/faces/faceText";
import { DESIGNS, isBinDesign } from "../../../src/models/Design";
import { createInput } from "../../support/faceInputs";
import {
  CIRCULAR_LOCK_SHAPE,
  composeScene,
  getSceneText,
  listSurfaceShapes,
} from "../../support/sceneText";

const GOAL = {
  id: "goal",
  title: "Wrocław と東京 🎂",
  targetAt: "2027-05-12T09:00:00Z",
  repeat: "none",
  createdAt: "2027-04-01T09:00:00Z",
};
const COUNTING_TIMESTAMP = "2027-05-10T17:53:00Z";

describe.each(
  DESIGNS.filter(
    (design) => design.collection === "goal" && !isBinDesign(design),
  ),
)("$id", (design) => {
  const shapes = listSurfaceShapes(design);

  function createScene({ surface, size }, timestamp, goals = [GOAL]) {
    return composeScene(
      createInput(design.id, timestamp, {
        surface,
        goals,
        timeZone: "UTC",
        assignment: { goalId: GOAL.id },
      }),
      size,
    );
  }

  test.each([
    [
      "days with their hours and minutes",
      COUNTING_TIMESTAMP,
      "1 day 15 h 7 min",
    ],
    [
      "zero hours after a whole number of days",
      "2027-05-09T09:00:00Z",
      "3 days 0 h 0 min",
    ],
    ["a four-digit day count", "2023-12-25T08:00:00Z", "1234 days 1 h 0 min"],
    [
      "hours and minutes on the last day",
      "2027-05-12T05:40:00Z",
      "3 hours 20 min",
    ],
    [
      "Today once the target has passed",
      "2027-05-12T09:00:00Z",
      FACE_TEXT.today,
    ],
    ["Done a day later", "2027-05-13T09:00:00Z", FACE_TEXT.done],
  ])(
    "shows the title and %s on every surface",
    (_description, timestamp, expectedText) => {
      for (const shape of shapes) {
        expect(getSceneText(createScene(shape, timestamp))).toContain(
          `${GOAL.title} ${expectedText}`,
        );
      }
    },
  );

  test("asks for a countdown on every surface when none is chosen", () => {
    for (const shape of shapes) {
      const text = getSceneText(createScene(shape, COUNTING_TIMESTAMP, []));
      expect(text).toContain(FACE_TEXT.noGoal);
      expect(text).not.toMatch(/\d (day|hour|h|min)/);
    }
  });

  test("shows days with their hours on the circular lock-screen widget", () => {
    expect(
      getSceneText(createScene(CIRCULAR_LOCK_SHAPE, COUNTING_TIMESTAMP)),
    ).toBe("1d 15h");
  });

  test("shows the time on the desk clock only", () => {
    for (const shape of shapes) {
      expect(
        getSceneText(createScene(shape, COUNTING_TIMESTAMP)).includes("17:53"),
      ).toBe(shape.surface === "desk");
    }
  });

  test("paints only the line with the minutes for the next minute", () => {
    for (const shape of shapes.filter(({ surface }) => surface !== "desk")) {
      const paintedKeys = createScene(shape, COUNTING_TIMESTAMP).layers.map(
        ({ key }) => key,
      );
      const layers = createScene(shape, "2027-05-10T17:54:00Z").layers.filter(
        ({ key }) => !paintedKeys.includes(key),
      );
      expect(getSceneText({ layers })).toBe("15 h 6 min");
      expect(layers).toHaveLength(1);
    }
  });
});
