import { fireEvent, screen } from "@testing-library/react-native";

import { createFakePhone } from "../../fakes/createFakePhone";
import { createVersion1Phone } from "../../fixtures/createVersion1Phone";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderApp,
} from "../../support/renderApp";
import {
  expectLoggedErrors,
  getPreviewInput,
  readAssignment,
} from "../../support/screenQueries";

describe("assigning", () => {
  test("the options go to every chosen surface", async () => {
    const phone = await renderApp({ path: "design/gauge-grand-tourer" });
    await pressControl("Seconds", "switch");
    await pressControl("12-hour", "radio");
    await pressControl("Use for…");
    await pressControl(/^Desk clock/, "checkbox");
    await pressControl("Use Grand Tourer");
    const expected = {
      designId: "gauge-grand-tourer",
      showSeconds: true,
      hour24: false,
    };
    expect(
      ["widget_m", "desk"].map((surface) => readAssignment(phone, surface)),
    ).toMatchObject([expected, expected]);
  });

  test("a notice confirms the choice", async () => {
    await renderApp({ path: "design/nixie-veridian" });
    await pressControl("Use for…");
    await pressControl("Use Veridian");
    expect(screen.getByText("Veridian is now in your setup")).toBeOnTheScreen();
  });

  test("a marked, locked surface leads to the Pro sheet", async () => {
    await renderApp({ path: "design/nixie-veridian" });
    await pressControl("Use for…");
    await pressControl(/^Lock screen, Needs Pro/, "checkbox");
    await pressControl("Use Veridian");
    expect(screen.getByText("Mantel Pro")).toBeOnTheScreen();
  });

  test("it cannot be confirmed with no surface chosen", async () => {
    await renderApp({ path: "design/nixie-veridian" });
    await pressControl("Use for…");
    await pressControl(/^Medium widget/, "checkbox");
    expect(screen.getByRole("button", { name: "Use Veridian" })).toBeDisabled();
  });

  test("a failed write says so and keeps the choice", async () => {
    expectLoggedErrors();
    await renderApp({
      path: "design/nixie-veridian",
      phone: await createFakePhone({ isStorageFull: true }),
    });
    await pressControl("Use for…");
    await pressControl("Use Veridian");
    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(
      screen.getByRole("checkbox", { name: /^Medium widget/ }),
    ).toBeChecked();
  });

  test("an assigned design opens with its stored options", async () => {
    await renderApp({
      path: "design/gauge-grand-tourer",
      phone: await createVersion1Phone(),
    });
    expect(getPreviewInput()).toMatchObject({
      showSeconds: true,
      hour24: false,
    });
  });

  test("an assigned design links to My Setup", async () => {
    await renderApp({ path: "design/flip-hinge" });
    await pressControl("In your setup, Lock screen");
    expect(screen.getByRole("tab", { name: "My Setup" })).toBeSelected();
  });
});

describe("previewing", () => {
  test("a size button changes the surface", async () => {
    await renderApp({ path: "design/gauge-redline" });
    await pressControl("Large widget", "radio");
    await advanceTimers(1000);
    expect(getPreviewInput().surface).toBe("widget_l");
  });

  test("a related design replaces the preview", async () => {
    await renderApp({ path: "design/gauge-redline" });
    await pressControl("Radar");
    expect(getPreviewInput().designId).toBe("gauge-radar");
  });

  test("a link with an unknown surface opens the medium widget", async () => {
    await renderApp({ path: "design/flip-classic?surface=watch" });
    expect(getPreviewInput().surface).toBe("widget_m");
  });

  test.each(["design", "wallpaper", "records"])(
    "a %s link to an unknown design leads to the Gallery",
    async (route) => {
      await renderApp({ path: `${route}/flip-future` });
      await pressControl("Browse the gallery");
      expect(screen.getByRole("tab", { name: "Gallery" })).toBeSelected();
    },
  );
});

describe("cities", () => {
  test("the picker switches design and keeps the options", async () => {
    await renderApp({ path: "design/city-london?surface=widget_l" });
    await pressControl("12-hour", "radio");
    await pressControl("City, London");
    await enterText("Search cities", "reykjavik ");
    await pressControl(/^Reykjavík/, "radio");
    expect(getPreviewInput()).toMatchObject({
      designId: "city-reykjavik",
      surface: "widget_l",
      hour24: false,
    });
  });

  test("a search with no results can be cleared", async () => {
    await renderApp({ path: "cities/city-london" });
    await enterText("Search cities", "atlantis");
    await pressControl("Show all");
    expect(screen.getByRole("radio", { name: /^Amsterdam/ })).toBeOnTheScreen();
  });

  test("a season chip previews that season until it is reset", async () => {
    await renderApp({ path: "design/city-sydney" });
    await pressControl("Summer", "radio");
    expect(getPreviewInput().astronomy.season).toBe("summer");
    await pressControl("Back to now");
    expect(getPreviewInput().astronomy.season).toBe("winter");
  });

  test("the slider previews a time of day", async () => {
    await renderApp({ path: "design/city-sydney" });
    fireEvent(
      screen.getByLabelText("Preview a time of day"),
      "valueChange",
      12 * 60,
    );
    await advanceTimers();
    expect(getPreviewInput().localDateTime).toMatchObject({
      hour: 12,
      minute: 0,
    });
  });
});

describe("goals and bins", () => {
  test("a sample is marked and is never assigned", async () => {
    const phone = await createFakePhone({ purchase: "owned" });
    await renderApp({ path: "design/goal-days-to-go", phone });
    expect(screen.getByText(/Medium widget.*Sample/)).toBeOnTheScreen();
    await pressControl("Use for…");
    await pressControl("Use Days To Go");
    expect(readAssignment(phone, "widget_m").goalId).toBeUndefined();
  });

  test("the picked goal is assigned", async () => {
    const phone = await renderApp({
      path: "design/goal-days-to-go",
      phone: await createVersion1Phone(),
    });
    await pressControl("Countdown, Lisbon");
    await pressControl(/Pay day/, "radio");
    await pressControl("Use for…");
    await pressControl("Use Days To Go");
    expect(readAssignment(phone, "widget_m").goalId).toBe("goal-2");
  });

  test("a goal created from the picker is chosen", async () => {
    await renderApp({
      path: "design/goal-days-to-go",
      phone: await createVersion1Phone(),
    });
    await pressControl("Countdown, Lisbon");
    await pressControl("Add a countdown");
    await enterText("Title", "Exams");
    await pressControl("Save");
    expect(getPreviewInput().countdown.title).toBe("Exams");
  });

  test("a bin design lists bin schedules", async () => {
    await renderApp({
      path: "design/goal-kerbside",
      phone: await createVersion1Phone(),
    });
    await pressControl("Bin schedule, Home");
    expect(screen.getByRole("radio", { name: "Home" })).toBeChecked();
  });

  test("with no schedule, the row opens the editor", async () => {
    await renderApp({ path: "design/goal-bin-day" });
    await pressControl(/^Add a bin schedule/);
    expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  });
});
