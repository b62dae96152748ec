/** Draws the free default of each widget surface for Android's widget picker. */
import { mkdirSync, writeFileSync } from "node:fs";

import { ClipOp } from "@shopify/react-native-skia/lib/commonjs/skia/types";

import { createFaceInput } from "../../src/faces/createFaceInput";
import { createScene } from "../../src/faces/createScene";
import { getSurfaceVariant } from "../../src/faces/getSurfaceVariant";
import { EMPTY_SNAPSHOT } from "../../src/models/parseSnapshot";
import type { Surface } from "../../src/models/Surface";
import { SURFACE_SIZES } from "../../src/models/Surface";
import type { Renderer } from "../../src/rendering/createRenderer";
import { renderScene } from "../../src/rendering/renderScene";
import { createNodeRenderer } from "../lib/createNodeRenderer";
import { runScript } from "../lib/runScript";

const OUTPUT_DIRECTORY = "android/app/src/main/res/drawable-xhdpi";
const PIXEL_SCALE = 2;
const CORNER_RADIUS = 22 * PIXEL_SCALE;
const NOW_MS = Date.parse("2027-07-15T10:09:00Z");
/** Makes the white lock-screen face visible in a light picker. */
const BACKDROP_COLOUR = "#2A241D";
/** Keeps the lock-screen face, which fills its frame, clear of the rounded corners. */
const LOCK_PADDING = 12 * PIXEL_SCALE;

const PREVIEW_SURFACES: Record<string, Surface> = {
  small: "widget_s",
  medium: "widget_m",
  large: "widget_l",
  extra_large: "widget_xl",
  lock: "lock",
};

async function renderPreview(
  renderer: Renderer,
  surface: Surface,
): Promise<Uint8Array> {
  const { skia } = renderer;
  const input = createFaceInput(EMPTY_SNAPSHOT, surface, NOW_MS, "UTC");
  const size = SURFACE_SIZES[surface];
  const variant = getSurfaceVariant(surface);
  const face = await renderScene(renderer, createScene(input, size, variant), {
    designId: input.designId,
    size,
    variant,
    pixelScale: PIXEL_SCALE,
    nowMs: NOW_MS,
  });
  const padding = variant === "lock" ? LOCK_PADDING : 0;
  const width = face.width() + 2 * padding;
  const height = face.height() + 2 * padding;
  const bounds = skia.XYWHRect(0, 0, width, height);
  const preview = renderer.createImage(width, height, (canvas) => {
    canvas.clipRRect(
      skia.RRectXY(bounds, CORNER_RADIUS, CORNER_RADIUS),
      ClipOp.Intersect,
      true,
    );
    canvas.drawColor(skia.Color(BACKDROP_COLOUR));
    canvas.drawImage(face, padding, padding);
  });
  return preview.encodeToBytes();
}

runScript(async () => {
  const renderer = await createNodeRenderer();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, surface] of Object.entries(PREVIEW_SURFACES)) {
    writeFileSync(
      `${OUTPUT_DIRECTORY}/widget_preview_${name}.png`,
      await renderPreview(renderer, surface),
    );
  }
});
