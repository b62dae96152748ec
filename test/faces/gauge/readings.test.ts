import { consoleFace } from "../../../src/faces/gauge/console";
import { dash84Face } from "../../../src/faces/gauge/dash84";
import { drumFace } from "../../../src/faces/gauge/drum";
import { flightDeckFace } from "../../../src/faces/gauge/flightDeck";
import { grandTourerFace } from "../../../src/faces/gauge/grandTourer";
import { hiFiFace } from "../../../src/faces/gauge/hiFi";
import { ionFace } from "../../../src/faces/gauge/ion";
import { radarFace } from "../../../src/faces/gauge/radar";
import { redlineFace } from "../../../src/faces/gauge/redline";
import { reserveFace } from "../../../src/faces/gauge/reserve";
import type { Layer } from "../../../src/faces/scene";
import { SURFACES } from "../../../src/models/Surface";
import {
  createSceneFactory,
  getLayer,
  listLayers,
  listLayerTexts,
} from "./sceneQueries";

/** Returns the fraction of `clip` that the layer's frame covers along one axis. */
function getCoveredFraction({ frame, clip }: Layer, axis: "x" | "y") {
  const length = axis === "x" ? "width" : "height";
  return clip && 1 - Math.abs(frame[axis] - clip[axis]) / clip[length];
}

describe("Radar", () => {
  const createScene = createSceneFactory("gauge-radar", radarFace);

  test.each([
    ["00:05", 0],
    ["03:00", 90],
    ["03:59", 90],
    ["12:30", 0],
    ["22:09", 300],
  ])(
    "at %s the heading line is at %i degrees on every surface",
    (isoTime, expectedDegrees) => {
      for (const surface of SURFACES) {
        expect(
          getLayer(createScene(isoTime, { surface }), "heading").rotation
            ?.degrees,
        ).toBe(expectedDegrees);
      }
    },
  );

  test("the panel prints the heading with three digits", () => {
    expect(
      listLayerTexts(createScene("14:20", { surface: "widget_m" }), "bearing"),
    ).toEqual(["HDG 060°"]);
  });

  test.each([true, false])(
    "the desk clock sweeps once in 60 s when showSeconds is %s",
    (showSeconds) => {
      expect(
        getLayer(
          createScene("10:09", { surface: "desk", showSeconds }),
          "sweep",
        ).motion,
      ).toMatchObject({ type: "rotate", periodMs: 60_000 });
    },
  );

  test("a widget has no sweep", () => {
    expect(
      listLayers(createScene("10:09", { showSeconds: true }), "sweep"),
    ).toEqual([]);
  });

  test.each([
    ["06:00", -1],
    ["12:00", 1],
  ])(
    "at %s the time plate is opposite the heading line",
    (isoTime, expectedSide) => {
      expect(
        Math.sign(getLayer(createScene(isoTime), "plate").frame.y - 85),
      ).toBe(expectedSide);
    },
  );
});

describe("Ion", () => {
  const createScene = createSceneFactory("gauge-ion", ionFace);

  test.each([
    ["00:00", 0, "0%"],
    ["06:00", 90, "25%"],
    ["12:00", 180, "50%"],
    ["18:00", 270, "75%"],
    ["23:59", 359.75, "100%"],
  ])(
    "at %s the ring's head is at %d degrees and the text is %s",
    (isoTime, expectedDegrees, expectedText) => {
      const scene = createScene(isoTime);
      expect(getLayer(scene, "head").rotation?.degrees).toBe(expectedDegrees);
      expect(listLayerTexts(scene, "percentage")).toEqual([expectedText]);
    },
  );

  test.each([
    ["00:00", [-180]],
    ["06:00", [-90]],
    ["12:00", [0]],
    ["18:00", [0, 90]],
  ])(
    "at %s the lit half rings are rotated by %j degrees",
    (isoTime, expectedDegrees) => {
      expect(
        listLayers(createScene(isoTime), "charge").map(
          ({ rotation }) => rotation?.degrees,
        ),
      ).toEqual(expectedDegrees);
    },
  );
});

describe("Reserve", () => {
  const createScene = createSceneFactory("gauge-reserve", reserveFace);

  test.each([
    ["00:00", 1, "100% LEFT"],
    ["06:00", 0.75, "75% LEFT"],
    ["18:00", 0.25, "25% LEFT"],
    ["23:59", 1 / 1440, "0% LEFT"],
  ])(
    "at %s the fuel fills %d of the tank and the text is %s",
    (isoTime, expectedFraction, expectedText) => {
      const scene = createScene(isoTime);
      expect(getCoveredFraction(getLayer(scene, "fuel"), "y")).toBeCloseTo(
        expectedFraction,
        3,
      );
      expect(listLayerTexts(scene, "reserve")).toEqual([expectedText]);
    },
  );
});

describe("Redline", () => {
  const createScene = createSceneFactory("gauge-redline", redlineFace);

  test.each([
    ["00:05", "12"],
    ["01:00", "1"],
    ["12:05", "12"],
    ["13:00", "1"],
    ["23:59", "11"],
  ])(
    "at %s the gear is %s on every surface, in both hour formats",
    (isoTime, expectedGear) => {
      for (const surface of SURFACES) {
        for (const hour24 of [true, false]) {
          expect(
            listLayerTexts(createScene(isoTime, { surface, hour24 }), "gear"),
          ).toEqual([expectedGear]);
        }
      }
    },
  );

  test("00:05 in 12-hour time reads 12:05 AM", () => {
    const scene = createScene("00:05");
    expect(
      [
        ...listLayerTexts(scene, "time"),
        ...listLayerTexts(scene, "period"),
      ].join(""),
    ).toBe("12:05AM");
  });

  test("the needle follows the minutes and not the hour", () => {
    const needleDegrees = ["03:00", "03:30", "17:30"].map(
      (isoTime) => getLayer(createScene(isoTime), "minutes").rotation?.degrees,
    );
    expect(needleDegrees).toEqual([-180, -52.5, -52.5]);
  });
});

test("Grand Tourer's needle is upright at half past", () => {
  expect(
    getLayer(
      createSceneFactory("gauge-grand-tourer", grandTourerFace)("21:30"),
      "minutes",
    ).rotation?.degrees,
  ).toBe(0);
});

test("Flight Deck's tapes cover their windows at both ends of the day", () => {
  const createScene = createSceneFactory("gauge-flight-deck", flightDeckFace);
  const tapes = ["00:00", "23:59"].flatMap((isoTime) =>
    ["hours-tape", "minutes-tape"].map((name) =>
      getLayer(createScene(isoTime), name),
    ),
  );
  expect(
    tapes.map(
      ({ frame, clip }) =>
        clip &&
        frame.y <= clip.y &&
        frame.y + frame.height >= clip.y + clip.height,
    ),
  ).toEqual([true, true, true, true]);
});

test("Console's minute ladder is twice as high at 40 minutes as at 20", () => {
  const createScene = createSceneFactory("gauge-console", consoleFace);
  const [lowHeight, highHeight] = ["10:20", "10:40"].map((isoTime) =>
    Number(getLayer(createScene(isoTime), "minutes-ladder").clip?.height),
  );
  expect(highHeight / lowHeight).toBeCloseTo(2);
});

test("Dash 84 lights half of its hour bar at 18:00 in 12-hour time and at 12:00 in 24-hour time", () => {
  const createScene = createSceneFactory("gauge-dash-84", dash84Face);
  const widths = [
    createScene("18:00"),
    createScene("12:00", { hour24: true }),
    createScene("12:00"),
  ].map((scene) => getLayer(scene, "hour-bar").clip?.width);
  expect(widths).toEqual([67, 67, 134]);
});

describe("Drum", () => {
  const createScene = createSceneFactory("gauge-drum", drumFace);

  test("the ribbon covers three quarters of its slot at 18:00", () => {
    expect(
      getCoveredFraction(getLayer(createScene("18:00"), "ribbon"), "x"),
    ).toBeCloseTo(0.75, 3);
  });

  test("the ribbon has a different colour in each of the 24 hours", () => {
    const drawings = Array.from({ length: 24 }, (_, hour) =>
      JSON.stringify(
        getLayer(
          createScene(`${String(hour).padStart(2, "0")}:00`),
          "ribbon",
        ).draw(),
      ),
    );
    expect(new Set(drawings).size).toBe(24);
  });
});

test("Hi-Fi's hour meter spans 12 or 24 hours with the hour format", () => {
  const createScene = createSceneFactory("gauge-hi-fi", hiFiFace);
  expect(
    [true, false].map(
      (hour24) =>
        getLayer(createScene("18:00", { hour24 }), "hours-needle").rotation
          ?.degrees,
    ),
  ).toEqual([17, 0]);
});
