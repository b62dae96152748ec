import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createFakePhone } from "../../fakes/createFakePhone";
import {
  advanceTimers,
  pressControl,
  renderApp,
} from "../../support/renderApp";
import {
  expectLoggedErrors,
  getThumbnailInputs,
} from "../../support/screenQueries";

async function saveWallpaper(phone) {
  Dimensions.set({
    screen: { width: 200, height: 100, scale: 2, fontScale: 1 },
    window: Dimensions.get("window"),
  });
  await renderApp({ path: "design/gauge-redline", phone });
  await pressControl("Make wallpaper");
  await pressControl("Save to photos");
  await advanceTimers(100);
}

test("a locked design is saved upright at the screen's pixel size", async () => {
  const phone = await createFakePhone();
  await saveWallpaper(phone);
  const image = CanvasKit.MakeImageFromEncoded(
    Buffer.from(phone.savedImages[0].split(",")[1], "base64"),
  );
  expect([image.width(), image.height()]).toEqual([200, 400]);
  expect(screen.getByText(/Saved to your photos/)).toBeOnTheScreen();
});

test("a denied permission links to settings", async () => {
  const phone = await createFakePhone({ photoPermission: "denied" });
  await saveWallpaper(phone);
  await pressControl("Open settings");
  expect(phone.device.getState().settingsOpenCount).toBe(1);
});

test("a failed save is reported", async () => {
  expectLoggedErrors();
  const phone = await createFakePhone();
  phone.services.photoLibrary.saveImage = () =>
    Promise.reject(new Error("No space left"));
  await saveWallpaper(phone);
  expect(screen.getByText(/wallpaper couldn’t be saved/)).toBeOnTheScreen();
});

test.each(["1e20", "Infinity", "soon"])(
  "a link with previewMs %s shows the present",
  async (text) => {
    await renderApp({ path: `wallpaper/city-sydney?previewMs=${text}` });
    expect(getThumbnailInputs().at(-1).nowMs).toBe(
      Date.parse("2027-07-15T09:09:00Z"),
    );
  },
);
