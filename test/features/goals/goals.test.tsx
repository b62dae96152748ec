import { fireEvent, screen } from "@testing-library/react-native";

import { saveGoalAtom } from "../../../src/atoms/goalAtoms";
import { readSnapshot } from "../../fakes/createFakePhone";
import { createGoal, createPhoneWith } from "../../fixtures/storedRecords";
import {
  advanceTimers,
  enterText,
  pickValue,
  pressControl,
  renderApp,
} from "../../support/renderApp";
import { expectLoggedErrors } from "../../support/screenQueries";

async function openGoals(goals = []) {
  const phone = await createPhoneWith(
    goals.map((goal) => [saveGoalAtom, goal]),
  );
  return renderApp({ path: "goals", phone });
}

async function openNewGoal(title) {
  const phone = await openGoals();
  await pressControl("Add a countdown");
  await enterText("Title", title);
  return phone;
}

const listCardLabels = () =>
  screen
    .getAllByRole("button", { name: /2027/ })
    .map(({ props }) => props.accessibilityLabel);

describe("list", () => {
  test("counts down each minute", async () => {
    await openGoals([createGoal()]);
    await advanceTimers(60_000);
    expect(listCardLabels()).toEqual([
      "Trip, 2 days 23 h 59 min, Sun 18 Jul 2027, 10:09",
    ]);
  });

  test("puts today's goal first and finished goals last", async () => {
    await openGoals([
      createGoal({ id: "a", title: "Exam", targetAt: "2027-07-10T09:00:00Z" }),
      createGoal({
        id: "b",
        title: "Swim",
        targetAt: "2027-07-08T10:00:00Z",
        repeat: "weekly",
      }),
      createGoal({
        id: "c",
        title: "Launch",
        targetAt: "2027-07-15T08:00:00Z",
      }),
    ]);
    expect(listCardLabels()).toEqual([
      "Launch, Today, Thu 15 Jul 2027, 09:00",
      "Swim, 0 h 51 min, Thu 15 Jul 2027, 11:00, Weekly",
      "Exam, Done, Sat 10 Jul 2027, 10:00",
    ]);
  });

  describe("with 500 goals", () => {
    const goals = Array.from({ length: 500 }, (_, index) =>
      createGoal({ id: `goal${index}` }),
    );

    test("renders only the cards in view", async () => {
      await openGoals(goals);
      expect(listCardLabels().length).toBeLessThan(40);
    });

    test("explains the limit in place of the add button", async () => {
      await openGoals(goals);
      expect(screen.getByText(/up to 500 countdowns/)).toBeVisible();
      expect(screen.queryByText("Add a countdown")).toBeNull();
    });
  });
});

describe("editor", () => {
  test("saves the chosen date, time and repeat in the phone's zone", async () => {
    const phone = await openNewGoal("  Trip ");
    await pressControl(/^Date/);
    await pickValue("2027-12-24");
    await pressControl(/^Time/);
    await pickValue("18:30");
    await pressControl("Monthly", "radio");
    await pressControl("Save");
    expect(readSnapshot(phone).goals).toMatchObject([
      {
        title: "Trip",
        targetAt: "2027-12-24T18:30:00.000Z",
        repeat: "monthly",
      },
    ]);
  });

  test.each([
    `"Bob's"; DROP TABLE goals;--`,
    "رحلة إلى مكة",
    "東京へ",
    "{{title}} $t(add)",
    "👨‍👩‍👧".repeat(40),
  ])("shows the title %s as typed", async (title) => {
    await openNewGoal(title);
    await pressControl("Save");
    expect(screen.queryByText("Save")).toBeNull();
    expect(screen.getByText(title)).toBeVisible();
  });

  test.each([
    ["   ", "Enter a title."],
    ["x".repeat(41), "Keep the title to 40 characters or fewer."],
  ])("refuses the title %j and keeps it", async (title, message) => {
    await openNewGoal(title);
    await pressControl("Save");
    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText("Title").props.value).toBe(title);
  });

  test("refuses a past target for a new goal", async () => {
    await openNewGoal("Trip");
    await pressControl(/^Date/);
    await pickValue("2027-07-14");
    await pressControl("Save");
    expect(
      screen.getByText("Choose a date and time in the future."),
    ).toBeVisible();
  });

  test("keeps the date when the picker is cancelled", async () => {
    await openNewGoal("Trip");
    await pressControl(/^Date/);
    fireEvent(screen.getByLabelText("Picker value"), "blur");
    expect(screen.queryByLabelText("Picker value")).toBeNull();
    expect(screen.getByLabelText("Date, Fri 16 Jul 2027")).toBeVisible();
  });

  test("renames a finished goal without a future date", async () => {
    const phone = await openGoals([
      createGoal({ targetAt: "2027-07-01T09:00:00Z" }),
    ]);
    await pressControl(/^Trip/);
    await enterText("Title", "Old trip");
    await pressControl("Save");
    expect(readSnapshot(phone).goals).toMatchObject([{ title: "Old trip" }]);
  });

  test("saves once on a double tap", async () => {
    const phone = await openNewGoal("Trip");
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressControl("Save");
    expect(readSnapshot(phone).goals).toHaveLength(1);
  });

  test("keeps the input and says so when the write fails", async () => {
    expectLoggedErrors();
    const phone = await openNewGoal("Trip");
    phone.device.update({ isStorageFull: true });
    await pressControl("Save");
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title").props.value).toBe("Trip");
  });

  test("asks before discarding edits", async () => {
    await openNewGoal("Trip");
    await pressControl("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test.each([
    ["Delete", 0],
    ["Cancel", 1],
  ])(
    "answering %s to a deletion leaves %i goals",
    async (answer, goalCount) => {
      const phone = await openGoals([createGoal()]);
      await pressControl(/^Trip/);
      await pressControl("Delete countdown");
      await pressControl(answer);
      expect(readSnapshot(phone).goals).toHaveLength(goalCount);
    },
  );
});

test("the list leads to a design that shows a countdown", async () => {
  await renderApp({ path: "goals" });
  await pressControl("Add a countdown");
  await enterText("Title", "Trip");
  await pressControl("Save");
  await pressControl(/^Show it on a widget/);
  expect(
    screen.getByRole("button", { name: "Countdown, Trip" }),
  ).toBeOnTheScreen();
});
