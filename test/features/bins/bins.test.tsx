import { act, fireEvent, screen } from "@testing-library/react-native";

import { saveBinScheduleAtom } from "../../../src/atoms/binScheduleAtoms";
import { readSnapshot } from "../../fakes/createFakePhone";
import {
  createBin,
  createPhoneWith,
  createSchedule,
} from "../../fixtures/storedRecords";
import {
  advanceTimers,
  enterText,
  pickValue,
  pressControl,
  renderApp,
} from "../../support/renderApp";

async function openBins(schedules, deviceOptions = {}, path = "bins") {
  const phone = await createPhoneWith(
    schedules.map((schedule) => [saveBinScheduleAtom, schedule]),
    deviceOptions,
  );
  return renderApp({ path, phone });
}

async function openNewSchedule(deviceOptions = {}) {
  const phone = await openBins([], deviceOptions);
  await pressControl("Add a bin schedule");
  await enterText("Name", "Home");
  await enterText("Label", "Recycling");
  return phone;
}

const getFirstAlertMs = ({ device }) =>
  Math.min(
    ...Object.values(device.getState().notifications).map(
      ({ fireAt }) => fireAt,
    ),
  );

test("a card rolls from tomorrow to today at midnight", async () => {
  await openBins([createSchedule()], { now: "2027-07-12T22:59:00Z" });
  expect(
    screen.getByLabelText("Home, Tomorrow, Tuesday 13 July, Recycling"),
  ).toBeVisible();
  await advanceTimers(60_000);
  expect(
    screen.getByLabelText("Home, Today, Tuesday 13 July, Recycling"),
  ).toBeVisible();
});

test("the editor saves a bin's colour, weekday and interval", async () => {
  const phone = await openNewSchedule();
  await pressControl("Blue", "radio");
  await pressControl("Tuesday", "radio");
  await pressControl("More weeks between collections");
  await pressControl("More weeks between collections");
  await pressControl("Fewer weeks between collections");
  await pressControl("Save");
  expect(readSnapshot(phone).binSchedules).toMatchObject([
    {
      name: "Home",
      bins: [
        {
          label: "Recycling",
          colour: "#2F6FBA",
          weekday: 2,
          everyWeeks: 2,
          firstDate: "2027-07-20",
        },
      ],
    },
  ]);
});

test("choosing a first date selects its weekday", async () => {
  await openNewSchedule();
  await pressControl(/^First collection/);
  await pickValue("2027-07-12");
  expect(screen.getByRole("radio", { name: "Monday" })).toBeChecked();
});

test("removing a bin keeps what was typed for the others", async () => {
  const phone = await openNewSchedule();
  await pressControl("Add a bin");
  fireEvent.changeText(screen.getAllByLabelText("Label")[1], "Glass");
  await pressControl("Remove bin 1");
  expect(screen.getByLabelText("Label").props.value).toBe("Glass");
  await pressControl("Save");
  expect(readSnapshot(phone).binSchedules[0].bins).toMatchObject([
    { label: "Glass" },
  ]);
});

test.each([
  ["Name", " ", "Enter a name."],
  ["Label", "", "Enter a label."],
  ["Label", "x".repeat(21), "Keep the label to 20 characters or fewer."],
])("%s %j is refused", async (label, text, message) => {
  await openNewSchedule();
  await enterText(label, text);
  await pressControl("Save");
  expect(screen.getByText(message)).toBeVisible();
});

test("a schedule needs a bin", async () => {
  await openNewSchedule();
  await pressControl("Remove bin 1");
  await pressControl("Save");
  expect(screen.getByText("Add at least one bin.")).toBeVisible();
});

test("a thirteenth bin cannot be added", async () => {
  const bins = Array.from({ length: 12 }, (_, index) =>
    createBin({ id: `bin${index}` }),
  );
  await openBins([createSchedule({ bins })], {}, "bin-schedule/home");
  expect(screen.getByText("A schedule can have up to 12 bins.")).toBeVisible();
  expect(screen.queryByText("Add a bin")).toBeNull();
});

test("a fifty-first schedule is refused", async () => {
  const schedules = Array.from({ length: 50 }, (_, index) =>
    createSchedule({
      id: `schedule${index}`,
      bins: [createBin({ id: `bin${index}` })],
    }),
  );
  await openBins(schedules, {}, "bin-schedule");
  await enterText("Name", "Home");
  await enterText("Label", "Recycling");
  await pressControl("Save");
  expect(screen.getByText(/up to 50 bin schedules/)).toBeOnTheScreen();
});

test("an unedited schedule closes without a question", async () => {
  await openBins([createSchedule()]);
  await pressControl(/^Home/);
  await pressControl("Back");
  expect(screen.queryByText("Edit schedule")).toBeNull();
});

describe("reminders", () => {
  const schedules = [createSchedule({ reminderTime: "19:00" })];
  const granted = { notificationPermission: "granted" };

  test("are scheduled for the evening before at the chosen time", async () => {
    const phone = await openNewSchedule();
    await pressControl("Remind me the evening before", "switch");
    await pressControl(/^Reminder time/);
    await pickValue("20:30");
    await pressControl("Save");
    expect(getFirstAlertMs(phone)).toBe(Date.parse("2027-07-21T19:30Z"));
  });

  test("show a banner when permission is denied", async () => {
    await openNewSchedule({ promptAnswer: "denied" });
    await pressControl("Remind me the evening before", "switch");
    expect(screen.getByText(/Alerts are off/)).toBeVisible();
  });

  test("follow a change of zone", async () => {
    const phone = await openBins(schedules, granted);
    act(() => phone.device.update({ timeZone: "Asia/Tokyo" }));
    await advanceTimers();
    expect(getFirstAlertMs(phone)).toBe(Date.parse("2027-07-26T10:00Z"));
  });

  test.each([
    [
      "turning them off",
      [["Remind me the evening before", "switch"], ["Save"]],
    ],
    ["deleting the schedule", [["Delete schedule"], ["Delete"]]],
  ])("are cancelled by %s", async (_name, presses) => {
    const phone = await openBins(schedules, granted);
    expect(Object.keys(phone.device.getState().notifications)).toHaveLength(64);
    await pressControl(/^Home/);
    for (const [name, role] of presses) {
      await pressControl(name, role);
    }
    expect(phone.device.getState().notifications).toEqual({});
  });
});
