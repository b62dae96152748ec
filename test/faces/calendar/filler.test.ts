import { createInput } from "../../support/faceInputs";
import { composeScene, getSceneText } from "../../support/sceneText";

const EVENT = {
  title: "Dentist",
  start: "2027-03-17T14:30:00Z",
  end: "2027-03-17T15:00:00Z",
  allDay: false,
};

function getMediumText(designId, timestamp, events) {
  return getSceneText(
    composeScene(
      createInput(designId, timestamp, { surface: "widget_m", events }),
    ),
  );
}

test.each([
  ["2027-01-01", "Day 1 364 left"],
  ["2028-03-01", "Day 61 305 left"],
  ["2027-12-31", "Day 365 0 left"],
])("the year's progress on %s reads %s", (date, expectedText) => {
  expect(
    getMediumText("calendar-week-strip", `${date}T12:00:00Z`, null),
  ).toContain(expectedText);
});

test("the month fills Pinboard when the calendar is off", () => {
  expect(
    getMediumText("calendar-pinboard", "2027-03-17T08:41:00Z", null),
  ).toContain("29 30 31");
});

test("the week fills the rows that a single event leaves", () => {
  expect(
    getMediumText("calendar-letterpress", "2027-03-17T08:41:00Z", [EVENT]),
  ).toMatch(/Dentist .*16 17 18/);
});
