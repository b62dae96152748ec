import { act, screen } from "@testing-library/react-native";

import { createFakePhone } from "../../fakes/createFakePhone";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderApp,
  setAppState,
} from "../../support/renderApp";
import {
  getPreviewInput,
  getThumbnailInputs,
} from "../../support/screenQueries";

function getDesignIds() {
  return getThumbnailInputs().map(({ designId }) => designId);
}

test("only the designs near the viewport are built", async () => {
  await renderApp();
  expect(getDesignIds()).toContain("flip-classic");
  expect(getDesignIds().length).toBeLessThan(50);
});

test("a collection chip shows that collection", async () => {
  await renderApp();
  await pressControl("Gauges", "radio");
  expect(getDesignIds()).toEqual(
    Array(10).fill(expect.stringMatching(/^gauge-/)),
  );
});

test("a search with no results can be cleared", async () => {
  await renderApp();
  await enterText("Search designs", "zzz");
  expect(screen.getByText("No designs match")).toBeOnTheScreen();
  await pressControl("Clear filters");
  expect(getDesignIds()).toContain("flip-classic");
});

test("the Free filter hides locked designs", async () => {
  await renderApp();
  await pressControl("Free", "checkbox");
  expect(screen.queryByRole("button", { name: /Locked/ })).toBeNull();
});

test("with a surface filter, the badge is for that surface", async () => {
  await renderApp({ path: "?surface=lock" });
  expect(
    screen.getByRole("button", { name: "Classic, Locked" }),
  ).toBeOnTheScreen();
  await pressControl("Show designs for every size");
  expect(
    screen.getByRole("button", { name: "Classic, Free" }),
  ).toBeOnTheScreen();
});

test("with Pro there are no badges or locks", async () => {
  await renderApp({ phone: await createFakePhone({ purchase: "owned" }) });
  expect(screen.queryAllByRole("button", { name: /Free|Locked/ })).toEqual([]);
});

test("a tile opens its design", async () => {
  await renderApp();
  await pressControl("Hinge, Free");
  expect(getPreviewInput()).toMatchObject({
    designId: "flip-hinge",
    surface: "lock",
  });
});

test("a favourite survives a relaunch and is found by its filter", async () => {
  const phone = await renderApp({ path: "design/gauge-radar" });
  await pressControl("Add to favourites");
  screen.unmount();
  await renderApp({ phone });
  await pressControl("Favourites", "checkbox");
  expect(getDesignIds()).toEqual(["gauge-radar"]);
});

test("thumbnails follow the phone from London to Tokyo", async () => {
  const phone = await renderApp({
    phone: await createFakePhone({ now: "2027-01-15T12:00:00Z" }),
  });
  act(() => phone.device.update({ timeZone: "Asia/Tokyo" }));
  await advanceTimers();
  expect(getThumbnailInputs()[0].localDateTime.hour).toBe(21);
});

test("thumbnails pause in the background and catch up on foreground", async () => {
  await renderApp();
  await setAppState("background");
  await advanceTimers(120_000);
  expect(getThumbnailInputs()[0].localDateTime.minute).toBe(9);
  await setAppState("active");
  expect(getThumbnailInputs()[0].localDateTime.minute).toBe(11);
});
