import { createNodeRenderer } from "../../scripts/lib/createNodeRenderer";
import { renderWallpaper } from "../../src/rendering/renderWallpaper";
import { createInput } from "../support/faceInputs";

test("a wallpaper is a JPEG of the screen's size in pixels", async () => {
  const renderer = await createNodeRenderer();
  const input = createInput("flip-classic", "2027-07-15T09:09:00Z");
  const uri = await renderWallpaper(
    renderer,
    input,
    { width: 195, height: 422 },
    2,
  );
  const [header, base64] = uri.split(",");
  const { Data, Image } = renderer.skia;
  const image = Image.MakeImageFromEncoded(Data.fromBase64(base64));
  expect([header, image.width(), image.height()]).toEqual([
    "data:image/jpeg;base64",
    390,
    844,
  ]);
});
