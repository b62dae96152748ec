import { WHITE } from "../../../src/faces/primitives/colours";
import { createRange, getCenter } from "../../../src/faces/primitives/geometry";
import { createInput } from "../../support/faceInputs";
import {
  composeScene,
  getSceneText,
  listTextNodes,
} from "../../support/sceneText";

function createScene(designId, timestamp, options) {
  return composeScene(
    createInput(designId, timestamp, { surface: "widget_s", ...options }),
  );
}

/** Reads the grid back from the positions of its text. */
function readGrid(timestamp, options) {
  const scene = createScene("calendar-month-grid", timestamp, options);
  const nodes = listTextNodes(scene);
  const initials = nodes.filter(({ text }) => /^[A-Z]$/.test(text));
  const days = nodes.filter(({ text }) => /^\d\d?$/.test(text));
  const getColumnIndex = ({ frame }) =>
    initials.findIndex(
      (initial) =>
        Math.abs(getCenter(initial.frame).x - getCenter(frame).x) < 0.1,
    );
  return {
    heading: `${nodes[0].text} ${nodes[1].text}`,
    initials: initials.map(({ text }) => text).join(""),
    days: days.map(({ text }) => Number(text)),
    columnIndexes: days.map(getColumnIndex),
    weekCount: new Set(days.map(({ frame }) => Math.round(getCenter(frame).y)))
      .size,
    markedDays: days
      .filter(({ fill }) => fill === WHITE)
      .map(({ text }) => Number(text)),
  };
}

describe("Month Grid", () => {
  test.each([
    ["en-GB", "MTWTFSS", 4],
    ["en-US", "SMTWTFS", 5],
    ["ar-EG", "SSMTWTF", 6],
  ])(
    "in %s has the columns %s and Friday 1 January at index %i",
    (locale, expectedInitials, firstColumnIndex) => {
      const { initials, columnIndexes } = readGrid("2027-01-11T09:00:00Z", {
        locale,
      });
      expect(initials).toBe(expectedInitials);
      expect(columnIndexes).toEqual(
        createRange(31).map((index) => (firstColumnIndex + index) % 7),
      );
    },
  );

  test("still shows January at 23:59 on 31 January", () => {
    expect(readGrid("2027-01-31T23:59:00Z")).toMatchObject({
      heading: "January 2027",
      markedDays: [31],
      weekCount: 5,
    });
  });

  test("shows February's grid a minute later", () => {
    expect(readGrid("2027-02-01T00:00:00Z")).toMatchObject({
      heading: "February 2027",
      days: createRange(28).map((index) => index + 1),
      markedDays: [1],
      weekCount: 4,
    });
  });

  test("changes month at midnight in the phone's zone", () => {
    expect(
      readGrid("2027-01-31T15:00:00Z", { timeZone: "Asia/Tokyo" }).heading,
    ).toBe("February 2027");
  });

  test("has 29 days in a leap February", () => {
    expect(readGrid("2028-02-10T09:00:00Z").days).toHaveLength(29);
  });

  test("has six weeks when the month needs them", () => {
    expect(readGrid("2027-05-10T09:00:00Z").weekCount).toBe(6);
  });

  test("paints a new page when only the first weekday differs", () => {
    const [mondayKey, sundayKey] = ["en-GB", "en-US"].map(
      (locale) =>
        createScene("calendar-month-grid", "2027-01-11T09:00:00Z", { locale })
          .layers[0].key,
    );
    expect(mondayKey).not.toBe(sundayKey);
  });
});

test.each([
  ["en-GB", [25, 26, 27, 28, 29, 30, 31]],
  ["en-US", [31, 1, 2, 3, 4, 5, 6]],
])(
  "Week Strip in %s shows the week of Sunday 31 January as %j",
  (locale, expectedDays) => {
    const scene = createScene("calendar-week-strip", "2027-01-31T09:00:00Z", {
      locale,
    });
    const [todayKey, ...days] = listTextNodes(scene).filter(({ text }) =>
      /^\d\d?$/.test(text),
    );
    days.sort((first, second) => first.frame.x - second.frame.x);
    expect(todayKey.text).toBe("31");
    expect(days.map(({ text }) => Number(text))).toEqual(expectedDays);
  },
);

test.each([
  ["2027-01-22", "FULL MOON"],
  ["2027-01-26", "WANING GIBBOUS"],
  ["2027-02-09", "WAXING CRESCENT"],
])("Almanac names the moon of %s as %s", (isoDate, expectedName) => {
  expect(
    getSceneText(
      createScene("calendar-almanac", `${isoDate}T09:00:00Z`, {
        surface: "widget_m",
      }),
    ),
  ).toContain(expectedName);
});

test("Botanical names a different plant in each month", () => {
  const plantNames = createRange(12).map((monthIndex) => {
    const timestamp = new Date(Date.UTC(2027, monthIndex, 15)).toISOString();
    return listTextNodes(
      createScene("calendar-botanical", timestamp, {
        surface: "widget_l",
      }),
    )[0].text;
  });
  expect(new Set(plantNames).size).toBe(12);
});
