import { parseIsoDate } from "../../../src/core/time/calendarDate";
import {
  createDraftBin,
  moveToWeekday,
} from "../../../src/features/bins/services/binDrafts";
import { createBin } from "../../fixtures/storedRecords";

const THURSDAY = parseIsoDate("2027-07-15");

test.each([
  ["2027-07-15", 2, "2027-07-20"],
  ["2027-07-20", 4, "2027-07-15"],
  ["2027-07-13", 3, "2027-07-14"],
  ["2027-08-03", 1, "2027-08-02"],
])("%s moves to weekday %i as %s", (firstDate, weekday, expected) => {
  expect(moveToWeekday(firstDate, weekday, THURSDAY)).toEqual({
    weekday,
    firstDate: expected,
  });
});

test("a second bin takes the first one's day and another colour", () => {
  expect(createDraftBin([createBin()], THURSDAY)).toMatchObject({
    weekday: 2,
    firstDate: "2027-07-13",
    colour: "#2F6FBA",
  });
});
