import { createFaceInput } from "../../src/faces/createFaceInput";
import { describeFace } from "../../src/faces/faceText";
import { EMPTY_SNAPSHOT } from "../../src/models/parseSnapshot";
import { createInput } from "../support/faceInputs";

const NOON = "2027-01-15T12:00:00Z";
const GOAL = {
  id: "goal",
  title: "Trip",
  targetAt: "2027-05-12T08:00:00Z",
  repeat: "none",
  createdAt: "2027-05-09T02:00:00Z",
};
const createBin = (label, everyWeeks) => ({
  id: label,
  label,
  colour: "#112233",
  weekday: 2,
  everyWeeks,
  firstDate: "2027-01-12",
});
const BIN_OPTIONS = {
  assignment: { binScheduleId: "home" },
  binSchedules: [
    {
      id: "home",
      name: "Home",
      bins: [createBin("Food", 1), createBin("Glass", 2)],
    },
  ],
};

describe("time", () => {
  test("follows the zone that it is given", () => {
    expect(
      createInput("flip-classic", NOON, { timeZone: "Asia/Tokyo" })
        .localDateTime,
    ).toMatchObject({ hour: 21, minute: 0 });
  });

  test("uses the city's zone for a city design", () => {
    expect(
      createInput("city-kathmandu", "2027-01-15T20:00:00Z").localDateTime,
    ).toMatchObject({ day: 16, hour: 1, minute: 45 });
  });

  test("speaks 00:05 as 12:05 AM in 12-hour time", () => {
    const input = createInput("flip-classic", "2027-01-15T00:05:00Z", {
      assignment: { hour24: false },
    });
    expect(describeFace(input).accessibilityLabel).toBe(
      "12:05 AM, Friday 15 January",
    );
  });

  test("ignores the seconds option of a design without seconds", () => {
    expect(
      createInput("city-sydney", NOON, { assignment: { showSeconds: true } })
        .showSeconds,
    ).toBe(false);
  });
});

describe("free default", () => {
  test.each([
    ["widget_m", "flip-classic"],
    ["lock", "flip-hinge"],
  ])("fills an unassigned %s with %s", (surface, designId) => {
    expect(
      createFaceInput(EMPTY_SNAPSHOT, surface, Date.parse(NOON), "UTC")
        .designId,
    ).toBe(designId);
  });

  test("replaces an unknown design", () => {
    expect(createInput("flip-unknown", NOON).designId).toBe("flip-classic");
  });

  test("replaces a design that does not support the surface", () => {
    expect(createInput("flip-hinge", NOON).designId).toBe("flip-classic");
  });
});

describe("goals", () => {
  const createGoalInput = (timestamp, goals = [GOAL]) =>
    createInput("goal-days-to-go", timestamp, {
      goals,
      assignment: { goalId: "goal" },
    });

  test("counts days, hours and minutes", () => {
    expect(createGoalInput("2027-05-10T17:00:00Z").countdown).toMatchObject({
      remainingDays: 1,
      remainingHours: 15,
      remainingMinutes: 0,
    });
  });

  test("measures progress from the goal's creation", () => {
    expect(createGoalInput("2027-05-10T17:00:00Z").countdown.progress).toBe(
      0.5,
    );
  });

  test.each([
    ["2027-05-10T17:00:00Z", "1 d 15 h · Trip"],
    ["2027-05-12T06:30:00Z", "1 h 30 min · Trip"],
    ["2027-05-12T08:00:00Z", "Today · Trip"],
    ["2027-05-13T08:00:00Z", "Done · Trip"],
  ])("at %s the inline text is %s", (timestamp, expectedText) => {
    expect(describeFace(createGoalInput(timestamp)).inlineText).toBe(
      expectedText,
    );
  });

  test("asks for a countdown when the assigned goal is deleted", () => {
    expect(describeFace(createGoalInput(NOON, [])).accessibilityLabel).toBe(
      "Choose a countdown",
    );
  });
});

describe("bins", () => {
  test("lists every bin that is due today", () => {
    expect(
      describeFace(
        createInput("goal-bin-day", "2027-01-12T07:00:00Z", BIN_OPTIONS),
      ).inlineText,
    ).toBe("Today: Food, Glass");
  });

  test("gives the following collection", () => {
    const { followingBinCollection } = createInput(
      "goal-kerbside",
      "2027-01-12T07:00:00Z",
      BIN_OPTIONS,
    );
    expect(followingBinCollection).toMatchObject({
      date: "2027-01-19",
      bins: [{ label: "Food" }],
    });
  });

  test("asks for a schedule when none is chosen", () => {
    expect(describeFace(createInput("goal-bin-day", NOON)).inlineText).toBe(
      "Choose a bin schedule",
    );
  });
});

describe("events", () => {
  const LUNCH = {
    title: "Lunch",
    start: "2027-01-15T12:30:00Z",
    end: "2027-01-15T13:30:00Z",
    allDay: false,
  };
  const HOLIDAY = {
    title: "Holiday",
    start: "2027-03-10",
    end: "2027-03-11",
    allDay: true,
  };
  const getEvents = (timestamp, options) =>
    createInput("calendar-agenda", timestamp, options).events;

  test.each([
    ["2027-01-11T09:00:00Z", "Friday 12:30"],
    ["2027-01-14T09:00:00Z", "Tomorrow 12:30"],
    ["2027-01-15T09:00:00Z", "12:30"],
    ["2027-01-15T12:30:00Z", "Now"],
  ])("at %s an event reads %s", (timestamp, whenText) => {
    expect(getEvents(timestamp, { events: [LUNCH] })).toMatchObject([
      { whenText },
    ]);
  });

  test("drops an event when it ends", () => {
    expect(getEvents(LUNCH.end, { events: [LUNCH] })).toEqual([]);
  });

  test.each([
    ["America/Los_Angeles", "2027-03-11T07:59:00Z"],
    ["Asia/Tokyo", "2027-03-09T15:00:00Z"],
  ])("shows an all-day event on its own date in %s", (timeZone, timestamp) => {
    expect(getEvents(timestamp, { events: [HOLIDAY], timeZone })).toMatchObject(
      [{ whenText: "All day", start: { day: 10 } }],
    );
  });

  test("keeps the first three, soonest first", () => {
    expect(
      getEvents(NOON, { events: [HOLIDAY, HOLIDAY, HOLIDAY, LUNCH] }).map(
        ({ title }) => title,
      ),
    ).toEqual(["Lunch", "Holiday", "Holiday"]);
  });

  test("names an event without a title", () => {
    expect(
      getEvents(NOON, { events: [{ ...LUNCH, title: " \n" }] })[0].title,
    ).toBe("Untitled event");
  });

  test("hides titles on the lock screen while the assignment's toggle is off", () => {
    const input = createInput("calendar-dateline", NOON, {
      surface: "lock",
      events: [LUNCH],
      assignment: { showEvents: false },
    });
    expect(describeFace(input).accessibilityLabel).toBe(
      "Friday 15 January. Calendar off",
    );
  });
});
