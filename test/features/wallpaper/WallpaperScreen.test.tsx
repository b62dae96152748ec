import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { createFakePhone } from "../../fakes/createFakePhone";
import { advanceTimers, press, renderApp } from "../../support/renderApp";
import { expectLoggedErrors } from "../../support/screenQueries";

async function saveWallpaper(phone) {
  Dimensions.set({
    screen: { width: 200, height: 100, scale: 2, fontScale: 1 },
    window: Dimensions.get("window"),
  });
  await renderApp({ path: "design/gauge-redline", phone });
  await press("Make wallpaper");
  await press("Save to photos");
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
  await press("Open settings");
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
